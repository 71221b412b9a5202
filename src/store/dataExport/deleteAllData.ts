import { EMPTY_APP_DATA } from '../../domain/appData';
import type { Result } from '../../types/result';
import { fail } from '../../utils/result';
import type { AppThunk } from '../storeTypes';
import { replaceAllData } from '../writePath';

/** Cached files go last, so that a failed write changes nothing. */
export function deleteAllData(): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { services: { fileStore, logger } }) => {
    const deleted = await dispatch(replaceAllData(() => EMPTY_APP_DATA));
    if (!deleted.ok) {
      return deleted;
    }
    try {
      await fileStore.removeAllFiles();
      return deleted;
    } catch (error) {
      logger.logError('Removing the cached files failed', error);
      return fail('cachedFilesNotRemoved');
    }
  };
}
