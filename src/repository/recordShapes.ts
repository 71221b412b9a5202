import type { WorkOrder } from '../types/order';
import type { Profile } from '../types/profile';
import type { Reminder } from '../types/reminder';
import type { Signature } from '../types/signature';
import type { RunningTimer } from '../types/timer';

// Values are fully validated before they are stored. These checks only tell a record from a
// damaged or foreign value, because a schema would take several times as long as parsing.

type Unchecked<Value> = Partial<Record<keyof Value, unknown>> | null | undefined;

export function isProfile(value: unknown): value is Profile {
  const profile = value as Unchecked<Profile>;
  return typeof profile?.displayName === 'string' && typeof profile.nextOrderNumber === 'number';
}

export function isTimer(value: unknown): value is RunningTimer {
  const timer = value as Unchecked<RunningTimer>;
  return typeof timer?.start === 'string' && typeof timer.orderId === 'string';
}

export function isReminderList(value: unknown): value is Reminder[] {
  return (
    Array.isArray(value) &&
    value.every((reminder: Unchecked<Reminder>) => typeof reminder?.fireAt === 'string')
  );
}

export function isOrder(value: unknown): value is WorkOrder {
  const order = value as Unchecked<WorkOrder>;
  return (
    typeof order?.title === 'string' &&
    Array.isArray(order.operations) &&
    Array.isArray(order.entryDeletions)
  );
}

export function isSignature(value: unknown): value is Signature {
  const signature = value as Unchecked<Signature>;
  return (
    typeof signature?.path === 'string' &&
    Array.isArray(signature.signedEntries) &&
    Array.isArray(signature.signedOperations)
  );
}
