import type { EntryContent, TimeEntry } from '../../types/timeEntry';
import { calculateDurationMinutes } from '../duration';
import { createEntry, replaceEntryContent } from '../entries/createEntry';
import { toDurationOnlyStart } from '../entries/resolveEntryForm';
import { isReadOnlyEntry, sumDurationMinutes } from '../entries/entryState';
import { subtractMaterials } from '../entries/materials';
import type { PlanContext } from '../plan';

/** A later revision of a stored entry, or with `content: null` its deletion. */
export interface EntryRevision {
  content: EntryContent | null;
  revision: number;
}

export interface Correction {
  /** The entry before the correction. */
  previousEntry: TimeEntry;
  /** The entry after the correction; `null` when it is removed. */
  nextEntry: TimeEntry | null;
  /** Includes earlier adjustments. */
  previousMinutes: number;
  /** `null` for a deletion. */
  nextMinutes: number | null;
  /** The difference, when the entry is invoiced and therefore cannot change. */
  adjustment: TimeEntry | null;
}

/** `countedEntries` holds the invoiced entry and its earlier adjustments. Returns `null` for no difference. */
function createAdjustment(
  context: PlanContext,
  entry: TimeEntry,
  countedEntries: readonly TimeEntry[],
  content: EntryContent | null,
): TimeEntry | null {
  const minutes =
    (content ? calculateDurationMinutes(content) : 0) - sumDurationMinutes(countedEntries);
  const materials = subtractMaterials(
    content?.materials ?? [],
    countedEntries.flatMap(item => item.materials),
  );
  if (minutes === 0 && materials.length === 0) {
    return null;
  }
  const adjustment = createEntry(
    { id: context.createId(), orderId: entry.orderId, source: 'imported' },
    {
      ...entry,
      start: toDurationOnlyStart(entry.start),
      end: null,
      breakMin: 0,
      manualMinutes: minutes,
      note: content?.note ?? '',
      materials,
    },
    context.epochMs,
  );
  return { ...adjustment, adjustedEntryId: entry.id };
}

export function correctEntry(
  context: PlanContext,
  entry: TimeEntry,
  earlierAdjustments: readonly TimeEntry[],
  { content, revision }: EntryRevision,
): Correction {
  const countedEntries = [entry, ...earlierAdjustments];
  const difference = {
    previousEntry: entry,
    previousMinutes: sumDurationMinutes(countedEntries),
    nextMinutes: content && calculateDurationMinutes(content),
  };
  if (!isReadOnlyEntry(entry)) {
    const nextEntry = content && { ...replaceEntryContent(entry, content), revision };
    return { ...difference, nextEntry, adjustment: null };
  }
  const adjustment = createAdjustment(context, entry, countedEntries, content);
  const hasAdjustments = entry.hasAdjustments || adjustment !== null;
  return { ...difference, nextEntry: { ...entry, revision, hasAdjustments }, adjustment };
}
