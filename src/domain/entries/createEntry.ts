import type { EntryContent, TimeEntry } from '../../types/timeEntry';
import { calculateDurationMinutes } from '../duration';
import { toUtcTimestamp } from '../time/timestamps';

type EntryIdentity = Pick<TimeEntry, 'id' | 'orderId' | 'source'>;

/** Copies exactly the content fields, in a fixed order. */
export function pickEntryContent(content: EntryContent): EntryContent {
  return {
    operationId: content.operationId,
    employeeName: content.employeeName,
    start: content.start,
    end: content.end,
    breakMin: content.breakMin,
    manualMinutes: content.manualMinutes,
    roundingMin: content.roundingMin,
    note: content.note,
    materials: content.materials,
  };
}

export function hasEqualContent(left: EntryContent, right: EntryContent): boolean {
  return JSON.stringify(pickEntryContent(left)) === JSON.stringify(pickEntryContent(right));
}

export function createEntry(
  { id, orderId, source }: EntryIdentity,
  content: EntryContent,
  epochMs: number,
): TimeEntry {
  return {
    id,
    orderId,
    ...pickEntryContent(content),
    durationMin: calculateDurationMinutes(content),
    source,
    revision: 0,
    createdAt: toUtcTimestamp(epochMs),
    sentAt: null,
    wasSent: false,
    invoicedAt: null,
    adjustedEntryId: null,
    hasAdjustments: false,
  };
}

export function replaceEntryContent(entry: TimeEntry, content: EntryContent): TimeEntry {
  return { ...entry, ...pickEntryContent(content), durationMin: calculateDurationMinutes(content) };
}
