import { LIMITS } from '../../constants/limits';
import { MAX_TRANSFER_FILE_BYTES } from '../../domain/transfer/encodePayload';
import type { ImportSource } from '../../domain/transfer/importFiles';
import { parseTransferPayload } from '../../domain/transferPayload';
import type { ExternalFile } from '../../services/FilePicker';
import type { Result } from '../../types/result';
import { fail, succeed } from '../../utils/result';
import { readExternalFile, type ReadOptions } from '../files/readExternalFile';
import type { AppThunk } from '../storeTypes';

const READ_OPTIONS: ReadOptions = {
  maxByteCount: MAX_TRANSFER_FILE_BYTES,
  tooLargeCode: 'transferFileTooLarge',
  notTextCode: 'notAWorkOrder',
};

export function readImportSource(file: ExternalFile): AppThunk<Promise<ImportSource>> {
  return async dispatch => {
    const text = await dispatch(readExternalFile(file, READ_OPTIONS));
    return { fileName: file.name, payload: text.ok ? parseTransferPayload(text.value) : text };
  };
}

/** Resolves with no sources when the user cancels the picker. */
export function pickImportSources(): AppThunk<Promise<Result<ImportSource[]>>> {
  return async (dispatch, _getState, { services: { filePicker, logger } }) => {
    const files = await filePicker.pickFiles({ allowsMultiple: true }).catch(error => {
      logger.logError('pickFiles failed', error);
      return null;
    });
    if (files === null) {
      return fail('fileUnreadable');
    }
    if (files.length > LIMITS.maxTransferFileCount) {
      return fail('tooManyFiles');
    }
    return succeed(await Promise.all(files.map(file => dispatch(readImportSource(file)))));
  };
}
