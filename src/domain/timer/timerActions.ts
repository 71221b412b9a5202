import type { AppError } from '../../types/result';
import type { EntryContent, TimeEntry } from '../../types/timeEntry';
import type { RunningTimer, TimerTarget } from '../../types/timer';
import { fail, succeed } from '../../utils/result';
import { createEntry } from '../entries/createEntry';
import type { EntryFormValues } from '../entries/entryForm';
import { resolveEntryContent } from '../entries/resolveEntryForm';
import { findOverlappingEntry } from '../entries/overlap';
import { planInsertEntry } from '../entries/saveEntry';
import { planChange, type Plan, type PlanContext } from '../plan';
import { MS_PER_HOUR, MS_PER_SECOND } from '../time/calendar';
import { toLocalTimestamp } from '../time/timestamps';
import { createTimer, getStoppedContent, toTimerContent } from './timerState';

const MAX_PAUSE_MS = 4 * MS_PER_HOUR;

/** With `needsReview` nothing changed: the timer runs until its entry is saved or discarded. */
type StopOutcome =
  { status: 'saved'; entry: TimeEntry } | { status: 'needsReview'; reason: AppError };

export type ResumeOutcome = StopOutcome | { status: 'resumed' };

function planNextTimer(context: PlanContext, nextTarget?: TimerTarget) {
  return nextTarget ? createTimer(context, nextTarget) : succeed(null);
}

/** Saves the entry and ends or replaces the timer in one change, so neither can occur alone. */
function planSaveTimerContent(
  context: PlanContext,
  { entryId, orderId }: RunningTimer,
  content: EntryContent,
  nextTarget?: TimerTarget,
): Plan<TimeEntry> {
  const entry = createEntry({ id: entryId, orderId, source: 'timer' }, content, context.epochMs);
  const inserted = planInsertEntry(context, entry);
  if (!inserted.ok) {
    return inserted;
  }
  const nextTimer = planNextTimer(context, nextTarget);
  return nextTimer.ok
    ? planChange({ ...inserted.value.change, timer: nextTimer.value }, entry)
    : nextTimer;
}

export function planStartTimer(context: PlanContext, target: TimerTarget): Plan {
  if (context.data.timer) {
    return fail('timerAlreadyRunning');
  }
  const timer = createTimer(context, target);
  return timer.ok ? planChange({ timer: timer.value }) : timer;
}

export function planPauseTimer({ data: { timer }, epochMs, timeZone }: PlanContext): Plan {
  if (!timer) {
    return fail('timerNotRunning');
  }
  const pausedAt = timer.pausedAt ?? toLocalTimestamp(epochMs, timeZone);
  return planChange({ timer: { ...timer, pausedAt } });
}

/** Starts a timer on `nextTarget`, if given, at the instant at which this one stops. */
export function planStopTimer(context: PlanContext, nextTarget?: TimerTarget): Plan<StopOutcome> {
  const { timer } = context.data;
  if (!timer) {
    return fail('timerNotRunning');
  }
  const content = getStoppedContent(timer, context);
  const saved = content.ok
    ? planSaveTimerContent(context, timer, content.value, nextTarget)
    : content;
  return saved.ok
    ? planChange(saved.value.change, { status: 'saved', entry: saved.value.value })
    : planChange({}, { status: 'needsReview', reason: saved.error });
}

/** A long pause, or one in which other work was recorded, ends the entry and starts a new one. */
export function planResumeTimer(context: PlanContext): Plan<ResumeOutcome> {
  const { data, epochMs, timeZone } = context;
  const { timer } = data;
  if (!timer) {
    return fail('timerNotRunning');
  }
  if (!timer.pausedAt) {
    return planChange({}, { status: 'resumed' });
  }
  const pauseMs = Math.max(0, epochMs - Date.parse(timer.pausedAt));
  const pause = {
    id: timer.entryId,
    employeeName: timer.employeeName,
    start: timer.pausedAt,
    end: toLocalTimestamp(epochMs, timeZone),
  };
  if (pauseMs > MAX_PAUSE_MS || findOverlappingEntry(data.orders, pause)) {
    return planStopTimer(context, timer);
  }
  const pausedSeconds = timer.pausedSeconds + Math.floor(pauseMs / MS_PER_SECOND);
  return planChange({ timer: { ...timer, pausedAt: null, pausedSeconds } }, { status: 'resumed' });
}

/** Saves the running timer with the values that the user reviewed in the editor. */
export function planSaveReviewedTimer(
  context: PlanContext,
  values: EntryFormValues,
  nextTarget?: TimerTarget,
): Plan<TimeEntry> {
  const { timer } = context.data;
  if (!timer) {
    return fail('timerNotRunning');
  }
  const original = toTimerContent(timer, context);
  const content = resolveEntryContent(values, {
    timeZone: context.timeZone,
    roundingMin: original.roundingMin,
    original,
  });
  return content.ok ? planSaveTimerContent(context, timer, content.value, nextTarget) : content;
}

export function planDiscardTimer(context: PlanContext, nextTarget?: TimerTarget): Plan {
  const nextTimer = planNextTimer(context, nextTarget);
  return nextTimer.ok ? planChange({ timer: nextTimer.value }) : nextTimer;
}
