import { Platform } from 'react-native';
import type { ShareOptions } from 'react-native-share';
import { createNativeError } from './createNativeError';
import { fileSystemMock, fileSystemModule } from './fileSystemMock';

interface OpenedDialog extends Pick<ShareOptions, 'email' | 'subject' | 'message'> {
  kind: 'composer' | 'shareSheet';
  attachmentTexts: string[];
}

const createState = () => ({
  hasMailAccount: true,
  isCancelled: false,
  isFailing: false,
  openedDialogs: [] as OpenedDialog[],
});

export const shareMock = {
  ...createState(),
  reset: (): unknown => Object.assign(shareMock, createState()),
};

function assertAndroidOptions({ urls, filenames }: ShareOptions): void {
  if (urls?.length === 0) {
    throw createNativeError('EUNSPECIFIED', 'Index 0 out of bounds for length 0');
  }
  if (filenames) {
    throw new Error('filenames are appended to the paths in urls');
  }
  if (urls?.some(url => !url.startsWith(`file://${fileSystemModule.CachesDirectoryPath}/`))) {
    throw new Error('the file provider serves only the cache directory');
  }
}

function openDialog(kind: OpenedDialog['kind'], options: ShareOptions): void {
  const { email, subject, message, url, urls = url ? [url] : [] } = options;
  if (shareMock.isFailing) {
    throw createNativeError('error');
  }
  const attachmentTexts = urls.map(fileSystemMock.readFileUrl);
  shareMock.openedDialogs.push({ kind, email, subject, message, attachmentTexts });
}

/** Replaces `react-native-share`. */
export const shareModule = {
  __esModule: true,
  Social: { Email: 'email' },
  default: {
    async open(options: ShareOptions) {
      if (Platform.OS === 'android') {
        assertAndroidOptions(options);
      }
      openDialog('shareSheet', options);
      // Android's mail apps report a cancellation after sending too.
      const success = Platform.OS === 'ios' && !shareMock.isCancelled;
      if (!success && (options.failOnCancel ?? true)) {
        throw new Error('User did not share');
      }
      return { success };
    },

    async shareSingle(options: ShareOptions) {
      if (Platform.OS === 'android') {
        throw new Error('the email target opens only Gmail');
      }
      if (options.message === undefined) {
        throw new Error('shareSingle never settles without message');
      }
      if (!shareMock.hasMailAccount) {
        throw createNativeError('com.rnshare', 'Mail services are not available.');
      }
      openDialog('composer', options);
      return {};
    },
  },
};
