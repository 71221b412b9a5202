import type { OrderRecords } from '../../types/order';
import type { AppError } from '../../types/result';
import type { TimeEntry } from '../../types/timeEntry';
import { calculateDurationMinutes, findDurationError } from '../duration';
import { isAdjustment } from '../entries/entryState';
import { materialListSchema } from '../entries/materials';
import { findOperation } from '../orders/operations';
import { parseInput } from '../validation/parseInput';
import {
  createDuplicateIdCheck,
  findListError,
  nestError,
  type DuplicateIdCheck,
} from './listErrors';

function findAdjustmentError(entry: TimeEntry, { entries }: OrderRecords): AppError | null {
  const adjusted = entries.find(({ id }) => id === entry.adjustedEntryId);
  if (!adjusted?.hasAdjustments || isAdjustment(adjusted)) {
    return { code: 'referenceUnknown', field: 'adjustedEntryId' };
  }
  if (entry.source !== 'imported') {
    return { code: 'valueInvalid', field: 'source' };
  }
  return entry.manualMinutes === null ? { code: 'valueInvalid', field: 'manualMinutes' } : null;
}

function findRecordedEntryError(entry: TimeEntry): AppError | null {
  if (entry.manualMinutes !== null && entry.manualMinutes <= 0) {
    return { code: 'durationInvalid', field: 'manualMinutes' };
  }
  const materials = entry.materials.length > 0 && parseInput(materialListSchema, entry.materials);
  return materials && !materials.ok
    ? nestError('materials', materials.error)
    : findDurationError(entry);
}

export function findEntryError(entry: TimeEntry, records: OrderRecords): AppError | null {
  if (entry.orderId !== records.order.id) {
    return { code: 'referenceUnknown', field: 'orderId' };
  }
  if (!findOperation(records.order, entry.operationId)) {
    return { code: 'operationUnknown', field: 'operationId' };
  }
  const error = isAdjustment(entry)
    ? findAdjustmentError(entry, records)
    : findRecordedEntryError(entry);
  const hasCalculatedDuration = entry.durationMin === calculateDurationMinutes(entry);
  return (
    error ?? (hasCalculatedDuration ? null : { code: 'durationMismatch', field: 'durationMin' })
  );
}

/** `findDuplicateEntryId` is shared by all orders of a file, so that no entry is counted twice. */
export function findOrderError(
  records: OrderRecords,
  findDuplicateEntryId: DuplicateIdCheck,
): AppError | null {
  const { order, entries, signatures } = records;
  return (
    findListError('order.operations', order.operations, createDuplicateIdCheck()) ??
    findListError('order.operations', order.operations, ({ position }, index) =>
      position === index ? null : { code: 'valueInvalid', field: 'position' },
    ) ??
    findListError('entries', entries, findDuplicateEntryId) ??
    findListError('entries', entries, entry => findEntryError(entry, records)) ??
    findListError('signatures', signatures, createDuplicateIdCheck())
  );
}
