import { LIMITS } from '../constants/limits';
import type { AppError } from '../types/result';
import { toEpochMinutes } from './time/timestamps';

export interface DurationInput {
  start: string;
  end?: string | null;
  breakMin: number;
  manualMinutes?: number | null;
  roundingMin: number;
}

export function calculateSpanMinutes({ start, end }: DurationInput): number {
  return end ? toEpochMinutes(end) - toEpochMinutes(start) : 0;
}

/** Returns the span less the break, before rounding. */
export function calculateWorkedMinutes(input: DurationInput): number {
  return calculateSpanMinutes(input) - input.breakMin;
}

/** Returns the minutes that count: `manualMinutes`, or else the worked minutes rounded up. */
export function calculateDurationMinutes(input: DurationInput): number {
  if (typeof input.manualMinutes === 'number') {
    return input.manualMinutes;
  }
  const stepMinutes = input.roundingMin || 1;
  return Math.ceil(calculateWorkedMinutes(input) / stepMinutes) * stepMinutes;
}

/** Returns the rule that the combination of fields violates, or `null`. */
export function findDurationError(input: DurationInput): AppError | null {
  const hasManualMinutes = typeof input.manualMinutes === 'number';
  if (!input.end && !hasManualMinutes) {
    return { code: 'endOrDurationRequired', field: 'end' };
  }
  const spanMinutes = calculateSpanMinutes(input);
  if (input.end && spanMinutes <= 0) {
    return { code: 'endNotAfterStart', field: 'end' };
  }
  if (input.end && spanMinutes <= input.breakMin) {
    return { code: 'breakTooLong', field: 'breakMin' };
  }
  // Every rounding step divides the limit, so rounding cannot exceed it.
  if ((input.manualMinutes ?? spanMinutes - input.breakMin) > LIMITS.maxEntryMinutes) {
    return { code: 'durationTooLong', field: hasManualMinutes ? 'manualMinutes' : 'end' };
  }
  return null;
}
