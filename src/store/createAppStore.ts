import { configureStore } from '@reduxjs/toolkit';
import { createRepository } from '../repository/createRepository';
import type { Services } from '../services/Services';
import { createTaskQueue } from '../utils/taskQueue';
import { notificationMiddleware } from './notifications/notificationMiddleware';
import { rootReducer } from './rootReducer';
import type { ThunkDependencies } from './storeTypes';

export function createAppStore(services: Services) {
  const dependencies: ThunkDependencies = {
    services,
    repository: createRepository(services),
    enqueueStorageTask: createTaskQueue(),
    enqueueNotificationTask: createTaskQueue(),
  };
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every entry on every action. The readonly types prevent mutation.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(notificationMiddleware),
  });
}
