import type { Plan, PlanContext } from '../domain/plan';
import type { ProgressHandler } from '../repository/Repository';
import type { Services } from '../services/Services';
import type { AppData } from '../types/appData';
import type { Result } from '../types/result';
import { fail, succeed } from '../utils/result';
import { applyStoredChange, replaceStoredData } from './dataReducer';
import type { AppThunk, RootState } from './storeTypes';

export function createPlanContext({ data }: RootState, { clock, createId }: Services): PlanContext {
  return { data, epochMs: clock.getEpochMs(), timeZone: clock, createId };
}

/**
 * Turns a business rule into a thunk on the one write path: wait for earlier writes, plan against
 * the current data, store the change, and only then update the state.
 */
export function createWriteThunk<Args extends unknown[], Value>(
  createPlan: (context: PlanContext, ...args: Args) => Plan<Value>,
) {
  return (...args: Args): AppThunk<Promise<Result<Value>>> =>
    (dispatch, getState, { services, repository, enqueueStorageTask }) =>
      enqueueStorageTask(async () => {
        const state = getState();
        if (state.startup.status !== 'ready') {
          return fail('storageUnreadable');
        }
        const plan = createPlan(createPlanContext(state, services), ...args);
        if (!plan.ok) {
          return plan;
        }
        const saved = await repository.save(state.data, plan.value.change);
        if (!saved.ok) {
          return saved;
        }
        dispatch(applyStoredChange(plan.value.change));
        return succeed(plan.value.value);
      });
}

/** The write path for Restore and Delete all data. `createData` receives the current data. */
export function replaceAllData(
  createData: (current: AppData) => AppData,
  onProgress?: ProgressHandler,
): AppThunk<Promise<Result>> {
  return (dispatch, getState, { repository, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      const data = createData(getState().data);
      const replaced = await repository.replaceAll(data, onProgress);
      if (replaced.ok) {
        dispatch(replaceStoredData(data));
      }
      return replaced;
    });
}
