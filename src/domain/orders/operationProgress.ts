import type { Operation, OrderRecords } from '../../types/order';
import { groupBy } from '../../utils/collections';
import { sumDurationMinutes } from '../entries/entryState';
import { sumPlannedMinutes } from './operations';

export interface OperationProgress {
  operation: Operation;
  recordedMinutes: number;
  /** `null` without planned hours. */
  plannedMinutes: number | null;
}

export function listOperationProgress({ order, entries }: OrderRecords): OperationProgress[] {
  const entriesByOperationId = groupBy(entries, entry => entry.operationId);
  return order.operations.map(operation => ({
    operation,
    recordedMinutes: sumDurationMinutes(entriesByOperationId.get(operation.id) ?? []),
    plannedMinutes: sumPlannedMinutes([operation]),
  }));
}
