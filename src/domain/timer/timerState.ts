import type { Result } from '../../types/result';
import type { EntryContent } from '../../types/timeEntry';
import type { RunningTimer, TimerTarget } from '../../types/timer';
import { fail, succeed } from '../../utils/result';
import { findDurationError } from '../duration';
import { toEntryFormValues, type EntryFormValues } from '../entries/entryForm';
import { findOperation } from '../orders/operations';
import { getOrder } from '../orders/orderAggregate';
import { canRecordTime } from '../orders/orderStatus';
import { requireProfile, type PlanContext } from '../plan';
import { countDaysBetween, MS_PER_HOUR, MS_PER_SECOND } from '../time/calendar';
import { getLocalDate, toLocalTimestamp, truncateToMinute } from '../time/timestamps';

/** After this many hours, the end time needs a confirmation if midnight has passed. */
export const LONG_TIMER_HOURS = 10;
/** After this many hours, the end time always needs a confirmation. */
const FORGOTTEN_TIMER_HOURS = 16;

type TimerContext = Pick<PlanContext, 'data' | 'epochMs' | 'timeZone'>;
type TimerContent = EntryContent & { end: string };

function getEndEpochMs(timer: RunningTimer, epochMs: number): number {
  return timer.pausedAt ? Date.parse(timer.pausedAt) : epochMs;
}

/** Excludes pauses. Returns 0 when the clock was set back to before the start. */
export function calculateElapsedSeconds(timer: RunningTimer, epochMs: number): number {
  const spanMs = getEndEpochMs(timer, epochMs) - Date.parse(timer.start);
  return Math.max(0, Math.floor(spanMs / MS_PER_SECOND) - timer.pausedSeconds);
}

export function createTimer(context: PlanContext, target: TimerTarget): Result<RunningTimer> {
  const found = getOrder(context.data, target.orderId);
  if (!found.ok) {
    return found;
  }
  if (!canRecordTime(found.value.order)) {
    return fail('orderClosed');
  }
  if (!findOperation(found.value.order, target.operationId)) {
    return fail('operationRequired');
  }
  return succeed({
    entryId: context.createId(),
    orderId: target.orderId,
    operationId: target.operationId,
    employeeName: requireProfile(context.data).displayName,
    start: toLocalTimestamp(context.epochMs, context.timeZone),
    pausedAt: null,
    pausedSeconds: 0,
  });
}

/** Returns the entry that Stop would save, valid or not. */
export function toTimerContent(timer: RunningTimer, context: TimerContext): TimerContent {
  const end = timer.pausedAt ?? toLocalTimestamp(context.epochMs, context.timeZone);
  return {
    operationId: timer.operationId,
    employeeName: timer.employeeName,
    start: truncateToMinute(timer.start),
    end: truncateToMinute(end),
    breakMin: Math.round(timer.pausedSeconds / 60),
    manualMinutes: null,
    roundingMin: requireProfile(context.data).roundingMin,
    note: '',
    materials: [],
  };
}

function countMidnights({ start, end }: TimerContent): number {
  return countDaysBetween(getLocalDate(start), getLocalDate(end));
}

/** Returns the entry that Stop saves, or the reason why the user has to review it. */
export function getStoppedContent(
  timer: RunningTimer,
  context: TimerContext,
): Result<TimerContent> {
  const content = toTimerContent(timer, context);
  const spanMs = getEndEpochMs(timer, context.epochMs) - Date.parse(timer.start);
  const maxHours = countMidnights(content) > 0 ? LONG_TIMER_HOURS : FORGOTTEN_TIMER_HOURS;
  if (spanMs < 0) {
    return fail('timerClockSetBack');
  }
  if (spanMs > maxHours * MS_PER_HOUR) {
    return fail('timerEndUnconfirmed', { params: { hours: Math.floor(spanMs / MS_PER_HOUR) } });
  }
  if (calculateElapsedSeconds(timer, context.epochMs) < 60 || findDurationError(content)) {
    return fail('timerTooShort');
  }
  return succeed(content);
}

/** Leaves the end empty when it is later than the next day, which the editor cannot show. */
export function toTimerFormValues(timer: RunningTimer, context: TimerContext): EntryFormValues {
  const content = toTimerContent(timer, context);
  const values = toEntryFormValues(content);
  return countMidnights(content) > 1 ? { ...values, end: null, endsNextDay: false } : values;
}
