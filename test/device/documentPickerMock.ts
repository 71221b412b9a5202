import type { DocumentPickerOptions, SaveDocumentsOptions } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createNativeError } from './createNativeError';
import { fileSystemMock, fileSystemModule } from './fileSystemMock';

interface PickedDocument {
  uri: string;
  name: string | null;
}

const createState = () => ({
  /** What the user selects in the dialog. */
  selection: [] as PickedDocument[],
  /** Makes the next dialog reject. */
  errorCode: null as string | null,
  /** Makes `saveDocuments` resolve with `error` set. */
  writeError: null as string | null,
  savedDocuments: [] as { name: string | undefined; text: string }[],
});

export const documentPickerMock = {
  ...createState(),
  reset: (): unknown => Object.assign(documentPickerMock, createState()),
};

function openDialog(): void {
  if (documentPickerMock.errorCode) {
    throw createNativeError(documentPickerMock.errorCode);
  }
}

/** Replaces `@react-native-documents/picker`. */
export const documentPickerModule = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: unknown) => error instanceof Object && 'code' in error,

  async pick({ allowMultiSelection }: DocumentPickerOptions) {
    openDialog();
    return documentPickerMock.selection.slice(0, allowMultiSelection ? undefined : 1);
  },

  async saveDocuments({ sourceUris: [url = ''], fileName, mimeType, copy }: SaveDocumentsOptions) {
    if (Platform.OS === 'android' && !mimeType) {
      throw createNativeError('OTHER_PRESENTING_ERROR', 'MIME type could not be determined');
    }
    openDialog();
    const name = Platform.OS === 'ios' ? url.split('/').pop() : fileName;
    documentPickerMock.savedDocuments.push({ name, text: fileSystemMock.readFileUrl(url) });
    if (Platform.OS === 'ios' && !copy) {
      await fileSystemModule.unlink(url.replace('file://', ''));
    }
    return [{ uri: url, name, error: documentPickerMock.writeError }];
  },
};
