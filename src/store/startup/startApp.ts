import { MS_PER_DAY } from '../../domain/time/calendar';
import type { AppThunk } from '../storeTypes';
import { loadData } from './loadData';

/** A mail app may read an attachment long after it was shared. */
const CACHED_FILE_LIFETIME_MS = MS_PER_DAY;

/** Dispatched once by the entry point. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { clock, fileStore, logger } }) => {
    await dispatch(loadData());
    await fileStore
      .removeFilesOlderThan(clock.getEpochMs() - CACHED_FILE_LIFETIME_MS)
      .catch(error => logger.logError('Removing expired cached files failed', error));
  };
}
