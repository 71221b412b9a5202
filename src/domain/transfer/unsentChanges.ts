import type { OrderAggregate, OrderRecords } from '../../types/order';
import type { Signature } from '../../types/signature';
import type { EntryDeletion, TimeEntry } from '../../types/timeEntry';
import { isOwnEntry, isUnsentEntry } from '../entries/entryState';

export function isUnsentDeletion(deletion: EntryDeletion): boolean {
  return deletion.isOwnEntry && deletion.sentAt === null;
}

export function isUnsentSignature(signature: Signature): boolean {
  return !signature.isImported && signature.sentAt === null;
}

export function countUnsentNonEntryChanges({ order, signatures }: OrderRecords): number {
  return (
    order.entryDeletions.filter(isUnsentDeletion).length +
    signatures.filter(isUnsentSignature).length +
    (order.completion?.sentAt === null ? 1 : 0)
  );
}

/** True when entries were sent and nothing has changed since, so a new mail replaces a lost one. */
export function isEverythingSent({ summary, entries }: OrderAggregate): boolean {
  return summary.unsentChangeCount === 0 && entries.some(entry => entry.wasSent);
}

/** True when an entry was edited or deleted after it had been sent. */
function hasUnsentCorrection({ order, entries }: OrderRecords): boolean {
  return (
    entries.some(entry => entry.wasSent && isUnsentEntry(entry)) ||
    order.entryDeletions.some(deletion => deletion.wasEntrySent && isUnsentDeletion(deletion))
  );
}

/** Returns the entries for a mail's text and table. After a correction they replace earlier mails. */
export function listReportedEntries(
  records: OrderRecords,
  options: { includesSent: boolean },
): { entries: TimeEntry[]; replacesEarlierMails: boolean } {
  const replacesEarlierMails = hasUnsentCorrection(records);
  const isReported = options.includesSent || replacesEarlierMails ? isOwnEntry : isUnsentEntry;
  return { entries: records.entries.filter(isReported), replacesEarlierMails };
}
