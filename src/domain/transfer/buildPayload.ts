import type { OrderRecords, WorkOrder } from '../../types/order';
import type { Profile } from '../../types/profile';
import type { Signature, SignatureContent } from '../../types/signature';
import type { TimeEntry } from '../../types/timeEntry';
import type { TransferEntry, TransferOrder, TransferPayload } from '../../types/transfer';
import { pickEntryContent } from '../entries/createEntry';
import { isOwnEntry, isUnsentEntry } from '../entries/entryState';
import { getLetterhead } from '../orders/letterhead';
import { isUnsentDeletion } from './unsentChanges';

// An optional field without a value is `undefined`, which JSON omits. That keeps QR codes small.

function omitIfEmpty<Value extends { length: number }>(value: Value): Value | undefined {
  return value.length > 0 ? value : undefined;
}

function toTransferOrder(order: WorkOrder): TransferOrder {
  const { id, number, title, customerName, siteAddress, dueDate, notes, assigneeName } = order;
  return { id, number, title, customerName, siteAddress, dueDate, notes, assigneeName };
}

function toTransferEntry(entry: TimeEntry): TransferEntry {
  return {
    id: entry.id,
    ...pickEntryContent(entry),
    materials: omitIfEmpty(entry.materials),
    revision: entry.revision || undefined,
  };
}

function toSignatureContent(signature: Signature): SignatureContent {
  const { id, signerName, signedAt, path, signedEntries, signedOperations } = signature;
  return { id, signerName, signedAt, path, signedEntries, signedOperations };
}

export function buildOrderPayload(order: WorkOrder, profile: Profile): TransferPayload {
  const { businessName, businessContact } = getLetterhead(order, profile);
  return {
    v: 1,
    kind: 'order',
    order: {
      ...toTransferOrder(order),
      updatedAt: order.updatedAt,
      customerPhone: omitIfEmpty(order.customerPhone),
      businessName: omitIfEmpty(businessName),
      businessContact: omitIfEmpty(businessContact),
    },
    operations: order.operations,
    entries: [],
  };
}

/** Holds everything that this device recorded, so that the newest file repairs a lost one. */
export function buildTimesFilePayload(records: OrderRecords, profile: Profile): TransferPayload {
  const { order, entries, signatures } = records;
  const deletions = order.entryDeletions.filter(deletion => deletion.isOwnEntry);
  return {
    v: 1,
    kind: 'times',
    order: toTransferOrder(order),
    operations: order.operations,
    entries: entries.filter(isOwnEntry).map(toTransferEntry),
    deletedEntryIds: omitIfEmpty(deletions.map(({ entryId }) => entryId)),
    doneAt: order.completion?.doneAt,
    senderName: profile.displayName,
    signatures: omitIfEmpty(
      signatures.filter(({ isImported }) => !isImported).map(toSignatureContent),
    ),
  };
}

/**
 * Holds only what the importer needs, to fit a QR code: the unsent changes, or with `includesSent`
 * all of them, and their operations. Signatures never fit, so they stay unsent.
 */
export function buildTimesCodePayload(
  records: OrderRecords,
  profile: Profile,
  { includesSent }: { includesSent: boolean },
): TransferPayload {
  const { order } = records;
  const entries = includesSent ? records.entries : records.entries.filter(isUnsentEntry);
  const entryDeletions = includesSent
    ? order.entryDeletions
    : order.entryDeletions.filter(isUnsentDeletion);
  const operations = order.operations
    .filter(({ id }) => entries.some(entry => entry.operationId === id && isOwnEntry(entry)))
    .map(operation => ({ ...operation, description: '' }));
  const reducedOrder = { ...order, siteAddress: '', notes: '', operations, entryDeletions };
  return buildTimesFilePayload({ order: reducedOrder, entries, signatures: [] }, profile);
}
