import { MS_PER_DAY } from '../../domain/time/calendar';
import { listenToNotifications } from '../notifications/notificationEvents';
import { waitForNotifications } from '../notifications/syncNotifications';
import type { AppThunk } from '../storeTypes';
import { loadData } from './loadData';

/** A mail app may read an attachment long after it was shared. */
const CACHED_FILE_LIFETIME_MS = MS_PER_DAY;

/** Dispatched once by the entry point, also when a notification starts the app in the background. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { clock, fileStore, logger } }) => {
    const loading = dispatch(loadData());
    dispatch(listenToNotifications());
    await loading;
    await dispatch(waitForNotifications());
    await fileStore
      .removeFilesOlderThan(clock.getEpochMs() - CACHED_FILE_LIFETIME_MS)
      .catch(error => logger.logError('Removing expired cached files failed', error));
  };
}
