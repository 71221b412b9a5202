import type { OrderRecords } from '../../types/order';
import type { Result } from '../../types/result';
import type { EntryDeletion, TimeEntry } from '../../types/timeEntry';
import type { TransferPayload } from '../../types/transfer';
import { groupBy, indexById } from '../../utils/collections';
import { succeed } from '../../utils/result';
import { createEntry } from '../entries/createEntry';
import { isAdjustment } from '../entries/entryState';
import { compareEntries } from '../orders/orderAggregate';
import { requireProfile, type PlanContext } from '../plan';
import { correctEntry, type Correction, type EntryRevision } from './corrections';
import { toImportedContent } from './importedEntry';

export interface EntryMerge {
  /** All entries of the order after the import. */
  entries: TimeEntry[];
  addedEntries: TimeEntry[];
  corrections: Correction[];
  addedDeletions: EntryDeletion[];
}

function toImportedDeletion(entryId: string): EntryDeletion {
  return { entryId, isOwnEntry: false, wasEntrySent: false, sentAt: null };
}

/**
 * The result does not depend on the order or repetition of imports: the highest revision of an
 * entry wins, a deletion is final, and an entry missing from the payload stays.
 */
export function mergeEntries(
  context: PlanContext,
  stored: OrderRecords,
  payload: TransferPayload,
): Result<EntryMerge> {
  const profile = requireProfile(context.data);
  const entriesById = indexById(stored.entries);
  const adjustments = groupBy(stored.entries.filter(isAdjustment), entry => entry.adjustedEntryId);
  const deletedIds = new Set(stored.order.entryDeletions.map(({ entryId }) => entryId));
  const addedEntries: TimeEntry[] = [];
  const corrections: Correction[] = [];

  function addCorrection(entry: TimeEntry, revision: EntryRevision) {
    if (!isAdjustment(entry)) {
      corrections.push(correctEntry(context, entry, adjustments.get(entry.id) ?? [], revision));
    }
  }

  for (const [index, imported] of payload.entries.entries()) {
    const { id, revision = 0 } = imported;
    const known = entriesById.get(id);
    if (deletedIds.has(id) || (known && revision <= known.revision)) {
      continue;
    }
    const content = toImportedContent(imported, index, {
      timeZone: context.timeZone,
      roundingMin: known?.roundingMin ?? profile.roundingMin,
    });
    if (!content.ok) {
      return content;
    }
    if (known) {
      addCorrection(known, { content: content.value, revision });
    } else {
      const identity = { id, orderId: stored.order.id, source: 'imported' } as const;
      addedEntries.push({ ...createEntry(identity, content.value, context.epochMs), revision });
    }
  }

  const addedDeletedIds = (payload.deletedEntryIds ?? []).filter(id => !deletedIds.has(id));
  addedDeletedIds
    .flatMap(id => entriesById.get(id) ?? [])
    .forEach(entry => addCorrection(entry, { content: null, revision: entry.revision }));

  const correctedEntries = new Set(corrections.map(({ previousEntry }) => previousEntry));
  const entries = [
    ...stored.entries.filter(entry => !correctedEntries.has(entry)),
    ...addedEntries,
    ...corrections.flatMap(({ nextEntry, adjustment }) => [nextEntry, adjustment]),
  ].filter(entry => entry !== null);
  return succeed({
    entries: entries.sort(compareEntries),
    addedEntries,
    corrections,
    addedDeletions: addedDeletedIds.map(toImportedDeletion),
  });
}
