import type { AppData, DataChange } from '../types/appData';
import type { Profile } from '../types/profile';
import type { Result } from '../types/result';
import type { TimeZone } from '../types/time';
import { succeed } from '../utils/result';

/** Everything that a business rule reads. */
export interface PlanContext {
  data: AppData;
  epochMs: number;
  timeZone: TimeZone;
  createId(): string;
}

/** What a user action would change and the value for its caller, or the reason to refuse it. */
export type Plan<Value = void> = Result<{ change: DataChange; value: Value }>;

export function planChange(change: DataChange): Plan;
export function planChange<Value>(change: DataChange, value: Value): Plan<Value>;
export function planChange(change: DataChange, value?: unknown): Plan<unknown> {
  return succeed({ change, value });
}

/** For code that is reachable only after Welcome. */
export function requireProfile({ profile }: Pick<AppData, 'profile'>): Profile {
  if (profile === null) {
    throw new Error('data.profile is null; this operation requires a profile');
  }
  return profile;
}
