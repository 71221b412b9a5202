import type { EntryFormValues } from '../../domain/entries/entryForm';
import { planStopTimer } from '../../domain/timer/timerActions';
import { toTimerContent, toTimerFormValues } from '../../domain/timer/timerState';
import type { AppError } from '../../types/result';
import type { EntryTimes } from '../../types/timeEntry';
import type { AppThunk } from '../storeTypes';
import { createPlanContext } from '../writePath';

export interface TimerReview {
  orderId: string;
  values: EntryFormValues;
  times: EntryTimes;
  /** Why Stop does not save the entry; `null` when it would by now. */
  reason: AppError | null;
}

/** Returns what the editor shows for the running timer, or `null` when none runs. */
export function getTimerReview(): AppThunk<TimerReview | null> {
  return (_dispatch, getState, { services }) => {
    const context = createPlanContext(getState(), services);
    const { timer } = context.data;
    const plan = planStopTimer(context);
    if (!timer || !plan.ok) {
      return null;
    }
    const outcome = plan.value.value;
    return {
      orderId: timer.orderId,
      values: toTimerFormValues(timer, context),
      times: toTimerContent(timer, context),
      reason: outcome.status === 'needsReview' ? outcome.reason : null,
    };
  };
}
