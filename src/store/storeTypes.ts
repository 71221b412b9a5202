import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Repository } from '../repository/Repository';
import type { Services } from '../services/Services';
import type { EnqueueTask } from '../utils/taskQueue';
import type { createAppStore } from './createAppStore';
import type { rootReducer } from './rootReducer';

export interface ThunkDependencies {
  services: Services;
  repository: Repository;
  /** Serialises all use of `repository`. */
  enqueueStorageTask: EnqueueTask;
  /** Serialises all changes to scheduled and displayed notifications. */
  enqueueNotificationTask: EnqueueTask;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Value> = ThunkAction<Value, RootState, ThunkDependencies, UnknownAction>;
