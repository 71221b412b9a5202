import type { TimeEntry } from '../../types/timeEntry';

export function isAdjustment(entry: TimeEntry): boolean {
  return entry.adjustedEntryId !== null;
}

/** True for an entry that this device recorded. Adjustments have the source `imported`. */
export function isOwnEntry(entry: TimeEntry): boolean {
  return entry.source !== 'imported';
}

export function isUnsentEntry(entry: TimeEntry): boolean {
  return entry.sentAt === null && isOwnEntry(entry);
}

/**
 * An entry with adjustments stays read-only after its invoicing is undone, because the
 * adjustments are differences to its duration.
 */
export function isReadOnlyEntry(entry: TimeEntry): boolean {
  return entry.invoicedAt !== null || entry.hasAdjustments || isAdjustment(entry);
}

export function sumDurationMinutes(entries: readonly TimeEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.durationMin, 0);
}
