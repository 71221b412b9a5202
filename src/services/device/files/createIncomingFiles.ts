import { Linking, Platform } from 'react-native';
import type { ExternalFile } from '../../FilePicker';
import type { IncomingFiles } from '../../IncomingFiles';
import { logger } from '../logger';
import { cacheExternalFile } from './cacheExternalFile';

/** On Android, a `file:` URL from another app could name one of this app's private files. */
const FILE_URL_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';

/** Listens from the moment of the call, because access to an attachment can expire. */
export function createIncomingFiles(): IncomingFiles {
  const pendingFiles: ExternalFile[] = [];
  let activeHandler: ((file: ExternalFile) => void) | null = null;

  function deliverPendingFiles(): void {
    const handler = activeHandler;
    if (handler) {
      pendingFiles.splice(0).forEach(file => handler(file));
    }
  }

  async function receiveUrl(url: string | null): Promise<void> {
    if (url?.startsWith(FILE_URL_PREFIX)) {
      pendingFiles.push(await cacheExternalFile(url));
      deliverPendingFiles();
    }
  }

  Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  Linking.getInitialURL().then(receiveUrl, error =>
    logger.logError('Linking.getInitialURL failed', error),
  );

  return {
    onFile(handler) {
      activeHandler = handler;
      deliverPendingFiles();
      return () => {
        if (activeHandler === handler) {
          activeHandler = null;
        }
      };
    },
  };
}
