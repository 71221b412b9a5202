import { MAX_EXPORT_FILE_BYTES } from '../../domain/dataExport/exportFormat';
import { parseDataExport } from '../../domain/dataExport/parseDataExport';
import { recoverDataExport } from '../../domain/dataExport/recovery/recoverDataExport';
import { createRestoredData, isTimerDiscarded } from '../../domain/dataExport/restoreData';
import type { ProgressHandler } from '../../repository/Repository';
import type { ExternalFile } from '../../services/FilePicker';
import type { DataExport } from '../../types/dataExport';
import type { Result } from '../../types/result';
import { fail, succeed } from '../../utils/result';
import { readExternalFile, type ReadOptions } from '../files/readExternalFile';
import { selectTimer } from '../selectors';
import type { AppThunk } from '../storeTypes';
import { createPlanContext, replaceAllData } from '../writePath';

const READ_OPTIONS: ReadOptions = {
  maxByteCount: MAX_EXPORT_FILE_BYTES,
  tooLargeCode: 'exportFileTooLarge',
  notTextCode: 'notAnExport',
};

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
    const text = await dispatch(readExternalFile(file, READ_OPTIONS));
    return text.ok ? parseDataExport(text.value, onProgress) : text;
  };
}

/** Reads the intact records of a file that `readExportFile` refused, and changes nothing. */
export function recoverExportFile(
  file: ExternalFile,
  onProgress?: ProgressHandler,
): AppThunk<Promise<Result<DataExport>>> {
  return async (dispatch, getState, { services }) => {
    const text = await dispatch(readExternalFile(file, READ_OPTIONS));
    if (!text.ok) {
      return text;
    }
    const context = createPlanContext(getState(), services);
    return recoverDataExport(context, text.value, onProgress).catch(error => {
      services.logger.logError('Recovering the export file failed', error);
      return fail('exportDamaged');
    });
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
