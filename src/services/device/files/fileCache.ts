import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import type { CachedFile } from '../../FileStore';
import { createId } from '../createId';

/** Android lets other apps read shared files only from below the cache directory. */
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

/** Returns an unused path that ends in `name`. Each file has its own directory, so names may repeat. */
export async function allocateCachedFile(name: string): Promise<CachedFile> {
  const directory = `${CACHE_DIRECTORY}/${createId()}`;
  await mkdir(directory);
  return { name, path: `${directory}/${name}` };
}

export function toFileUrl(file: CachedFile): string {
  return `file://${encodeURI(file.path)}`;
}
