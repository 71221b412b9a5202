import { copyFile, moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { ExternalFile } from '../../FilePicker';
import { logger } from '../logger';
import { allocateCachedFile } from './fileCache';

/** Another app chooses the original name, so that name is never part of a path. */
const CACHED_NAME = 'external';

/**
 * iOS hands over the app's own copy, in a directory that "Delete all data" does not reach.
 * Android grants temporary access to a content URI.
 */
function transferFile(uri: string, path: string): Promise<void> {
  return Platform.OS === 'ios' ? moveFile(decodeURIComponent(uri), path) : copyFile(uri, path);
}

function getLastPathSegment(uri: string): string {
  const encodedPath = uri.replace(/\?.*/, '');
  try {
    // Android's document providers encode a whole path, such as `primary:Download/a`, as one segment.
    return decodeURIComponent(encodedPath).replace(/.*[/:]/, '');
  } catch {
    return encodedPath.replace(/.*\//, '');
  }
}

/** Never rejects: a file that cannot be copied is reported with `file: null`. */
export async function cacheExternalFile(uri: string, name?: string | null): Promise<ExternalFile> {
  const displayName = name ?? getLastPathSegment(uri);
  try {
    const { path } = await allocateCachedFile(CACHED_NAME);
    await transferFile(uri, path);
    return { name: displayName, file: { name: displayName, path } };
  } catch (error) {
    logger.logError('Copying an external file to the cache failed', error);
    return { name: displayName, file: null };
  }
}
