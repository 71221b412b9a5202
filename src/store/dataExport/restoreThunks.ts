import { MAX_EXPORT_FILE_BYTES } from '../../domain/dataExport/exportFormat';
import { parseDataExport } from '../../domain/dataExport/parseDataExport';
import { createRestoredData, isTimerDiscarded } from '../../domain/dataExport/restoreData';
import type { ProgressHandler } from '../../repository/Repository';
import type { ExternalFile } from '../../services/FilePicker';
import type { DataExport } from '../../types/dataExport';
import type { Result } from '../../types/result';
import { fail, succeed } from '../../utils/result';
import { readExternalFile } from '../files/readExternalFile';
import { selectTimer } from '../selectors';
import type { AppThunk } from '../storeTypes';
import { replaceAllData } from '../writePath';

export interface RestoreOptions {
  /** The user has agreed to lose a running timer whose operation the export lacks. */
  mayDiscardTimer?: boolean;
  onProgress?: ProgressHandler;
}

/** The value is `null` when the user cancels. */
export function pickExportFile(): AppThunk<Promise<Result<ExternalFile | null>>> {
  return async (_dispatch, _getState, { services: { filePicker, logger } }) => {
    try {
      const [file = null] = await filePicker.pickFiles({ allowsMultiple: false });
      return succeed(file);
    } catch (error) {
      logger.logError('Picking the export file failed', error);
      return fail('fileUnreadable');
    }
  };
}

/** Reads and validates the whole file, and changes nothing. */
export function readExportFile(
  file: ExternalFile,
  onProgress?: ProgressHandler,
): AppThunk<Promise<Result<DataExport>>> {
  return async dispatch => {
    const text = await dispatch(
      readExternalFile(file, {
        maxByteCount: MAX_EXPORT_FILE_BYTES,
        tooLargeCode: 'exportFileTooLarge',
        notTextCode: 'notAnExport',
      }),
    );
    return text.ok ? parseDataExport(text.value, onProgress) : text;
  };
}

/** Replaces all stored data with `dataExport`, or nothing. */
export function restoreExport(
  dataExport: DataExport,
  { mayDiscardTimer = false, onProgress }: RestoreOptions = {},
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    if (!mayDiscardTimer && isTimerDiscarded(selectTimer(getState()), dataExport)) {
      return fail('restoreDiscardsTimer');
    }
    return dispatch(replaceAllData(current => createRestoredData(current, dataExport), onProgress));
  };
}
