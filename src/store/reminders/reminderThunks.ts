import type { Plan, PlanContext } from '../../domain/plan';
import {
  planDeleteReminder,
  planRestoreReminder,
  planSaveReminder,
  planSetReminderEnabled,
} from '../../domain/reminders/reminderActions';
import type { Reminder } from '../../types/reminder';
import type { Result } from '../../types/result';
import { requestNotificationPermission } from '../notifications/permissionThunks';
import { waitForNotifications } from '../notifications/syncNotifications';
import type { AppThunk } from '../storeTypes';
import { createWriteThunk } from '../writePath';

/** A write that asks for the permission, and resolves when it is known whether the reminder is on. */
function createSchedulingThunk<Args extends unknown[]>(
  createPlan: (context: PlanContext, ...args: Args) => Plan<Reminder>,
) {
  const writeReminder = createWriteThunk(createPlan);
  return (...args: Args): AppThunk<Promise<Result<Reminder>>> =>
    async dispatch => {
      const result = await dispatch(writeReminder(...args));
      if (result.ok && result.value.enabled) {
        await dispatch(requestNotificationPermission());
      }
      await dispatch(waitForNotifications());
      return result;
    };
}

export const saveReminder = createSchedulingThunk(planSaveReminder);
export const setReminderEnabled = createSchedulingThunk(planSetReminderEnabled);
export const deleteReminder = createWriteThunk(planDeleteReminder);
export const restoreReminder = createWriteThunk(planRestoreReminder);
