import type { AppData } from '../../types/appData';
import type { OrderAggregate } from '../../types/order';
import type { AppError, Result } from '../../types/result';
import type { TimeEntry } from '../../types/timeEntry';
import { fail, succeed } from '../../utils/result';
import { findOperation } from '../orders/operations';
import {
  createOrderAggregate,
  getOrder,
  updateOrderFields,
  upsertEntry,
} from '../orders/orderAggregate';
import { canRecordTime } from '../orders/orderStatus';
import { planChange, requireProfile, type Plan, type PlanContext } from '../plan';
import { MS_PER_SECOND } from '../time/calendar';
import { createEntry, hasEqualContent, replaceEntryContent } from './createEntry';
import type { EntryFormValues } from './entryForm';
import { resolveEntryContent } from './resolveEntryForm';
import { isOwnEntry, isReadOnlyEntry } from './entryState';
import { findOverlapError } from './overlap';

interface EntryReference {
  orderId: string;
  entryId: string;
}

/** An edit that keeps the interval is allowed even if an import made the entry overlap. */
function findEntryError(
  { data, epochMs }: PlanContext,
  { order }: OrderAggregate,
  entry: TimeEntry,
  previous?: TimeEntry,
): AppError | null {
  if (!findOperation(order, entry.operationId)) {
    return { code: 'operationRequired', field: 'operationId' };
  }
  const { start, end, employeeName } = entry;
  const isSameInterval =
    start === previous?.start && end === previous.end && employeeName === previous.employeeName;
  return end === null || isSameInterval ? null : findOverlapError(data, { ...entry, end }, epochMs);
}

/** Adds an entry that this device recorded, by the editor or the timer. */
export function planInsertEntry(context: PlanContext, entry: TimeEntry): Plan<TimeEntry> {
  const found = getOrder(context.data, entry.orderId);
  if (!found.ok) {
    return found;
  }
  if (!canRecordTime(found.value.order)) {
    return fail('orderClosed');
  }
  const error = findEntryError(context, found.value, entry);
  if (error) {
    return { ok: false, error };
  }
  const updated = updateOrderFields(
    { ...found.value, entries: upsertEntry(found.value.entries, entry) },
    { status: 'in_progress', completion: null },
  );
  return planChange({ savedOrders: [updated] }, entry);
}

export function planAddEntry(
  context: PlanContext,
  orderId: string,
  values: EntryFormValues,
): Plan<TimeEntry> {
  const { roundingMin } = requireProfile(context.data);
  const content = resolveEntryContent(values, { timeZone: context.timeZone, roundingMin });
  if (!content.ok) {
    return content;
  }
  const identity = { id: context.createId(), orderId, source: 'manual' } as const;
  return planInsertEntry(context, createEntry(identity, content.value, context.epochMs));
}

function getEditableEntry(
  data: AppData,
  { orderId, entryId }: EntryReference,
): Result<{ aggregate: OrderAggregate; entry: TimeEntry }> {
  const found = getOrder(data, orderId);
  if (!found.ok) {
    return found;
  }
  const entry = found.value.entries.find(({ id }) => id === entryId);
  if (!entry) {
    return fail('entryNotFound');
  }
  return isReadOnlyEntry(entry)
    ? fail('entryReadOnly')
    : succeed({ aggregate: found.value, entry });
}

/** The epoch seconds keep the revision rising after a restore brought back a lower one. */
function markEntryRevised(entry: TimeEntry, epochMs: number): TimeEntry {
  const revision = Math.max(entry.revision + 1, Math.floor(epochMs / MS_PER_SECOND));
  return { ...entry, revision, sentAt: null };
}

export function planUpdateEntry(
  context: PlanContext,
  reference: EntryReference,
  values: EntryFormValues,
): Plan<TimeEntry> {
  const found = getEditableEntry(context.data, reference);
  if (!found.ok) {
    return found;
  }
  const { aggregate, entry: original } = found.value;
  const content = resolveEntryContent(values, {
    timeZone: context.timeZone,
    roundingMin: original.roundingMin,
    original,
  });
  if (!content.ok) {
    return content;
  }
  if (hasEqualContent(original, content.value)) {
    return planChange({}, original);
  }
  const edited = replaceEntryContent(original, content.value);
  const entry = isOwnEntry(edited) ? markEntryRevised(edited, context.epochMs) : edited;
  const error = findEntryError(context, aggregate, entry, original);
  if (error) {
    return { ok: false, error };
  }
  const entries = upsertEntry(aggregate.entries, entry);
  return planChange({ savedOrders: [createOrderAggregate({ ...aggregate, entries })] }, entry);
}

export function planDeleteEntry({ data }: PlanContext, reference: EntryReference): Plan {
  const found = getEditableEntry(data, reference);
  if (!found.ok) {
    return found;
  }
  const { aggregate, entry } = found.value;
  const deletion = {
    entryId: entry.id,
    isOwnEntry: isOwnEntry(entry),
    wasEntrySent: entry.wasSent,
    sentAt: null,
  };
  const updated = updateOrderFields(
    { ...aggregate, entries: aggregate.entries.filter(other => other !== entry) },
    { entryDeletions: [...aggregate.order.entryDeletions, deletion] },
  );
  return planChange({ savedOrders: [updated] });
}
