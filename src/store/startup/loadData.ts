import { replaceStoredData } from '../dataReducer';
import type { AppThunk } from '../storeTypes';
import { setStartupStatus } from './startupSlice';

/** Runs in the storage queue, so that an action dispatched during start waits for the data. */
export function loadData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { repository, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      dispatch(setStartupStatus('loading'));
      const result = await repository.load();
      if (result.ok) {
        dispatch(replaceStoredData(result.value));
        dispatch(setStartupStatus('ready'));
        return;
      }
      const isNewer = result.error.code === 'storageFromNewerVersion';
      dispatch(setStartupStatus(isNewer ? 'storageFromNewerVersion' : 'storageUnreadable'));
    });
}
