import { createDataExport, planRecordExport } from '../../domain/dataExport/createDataExport';
import { encodeDataExport } from '../../domain/dataExport/encodeDataExport';
import { getExportFileName } from '../../domain/dataExport/exportFormat';
import { toLocalDate, toUtcTimestamp } from '../../domain/time/timestamps';
import type { ProgressHandler } from '../../repository/Repository';
import type { Result } from '../../types/result';
import { fail, succeed } from '../../utils/result';
import type { AppThunk } from '../storeTypes';
import { createWriteThunk } from '../writePath';

type ExportOutcome = 'saved' | 'cancelled';

const recordExport = createWriteThunk(planRecordExport);

function saveTextFile(name: string, text: string): AppThunk<Promise<Result<ExportOutcome>>> {
  return async (_dispatch, _getState, { services: { fileStore, filePicker, logger } }) => {
    try {
      return succeed(await filePicker.saveFile(await fileStore.writeText(name, text)));
    } catch (error) {
      logger.logError('Saving the export file failed', error);
      return fail('exportNotSaved');
    }
  };
}

/** Writes the export and lets the user choose where to save it. */
export function exportAllData(
  onProgress?: ProgressHandler,
): AppThunk<Promise<Result<ExportOutcome>>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const epochMs = clock.getEpochMs();
    const dataExport = createDataExport(getState().data, toUtcTimestamp(epochMs));
    const text = await encodeDataExport(dataExport, onProgress);
    if (!text.ok) {
      return text;
    }
    const fileName = getExportFileName(toLocalDate(epochMs, clock));
    const outcome = await dispatch(saveTextFile(fileName, text.value));
    if (outcome.ok && outcome.value === 'saved') {
      // The file is saved even if this write fails, which only leaves the earlier date in Settings.
      await dispatch(recordExport(dataExport.exportedAt));
    }
    return outcome;
  };
}
