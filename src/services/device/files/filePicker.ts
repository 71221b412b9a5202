import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import type { FilePicker } from '../../FilePicker';
import { cacheExternalFile } from './cacheExternalFile';
import { toFileUrl } from './fileCache';

/** Android requires a type, and keeps the file name unchanged only for this one. */
const GENERIC_MEDIA_TYPE = 'application/octet-stream';

/** Resolves with `null` when the user cancels, which the library reports as an error. */
async function awaitDialog<Value>(dialog: Promise<Value>): Promise<Value | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    const documents = await awaitDialog(pick({ allowMultiSelection: allowsMultiple }));
    return Promise.all((documents ?? []).map(({ uri, name }) => cacheExternalFile(uri, name)));
  },

  async saveFile(file) {
    const documents = await awaitDialog(
      saveDocuments({
        sourceUris: [toFileUrl(file)],
        fileName: file.name,
        mimeType: GENERIC_MEDIA_TYPE,
        copy: true,
      }),
    );
    if (documents === null) {
      return 'cancelled';
    }
    if (documents[0].error) {
      throw new Error(`saveDocuments failed: ${documents[0].error}`);
    }
    return 'saved';
  },
};
