import type { Operation, OrderRecords } from '../../types/order';
import type { Material } from '../../types/timeEntry';
import { groupBy } from '../../utils/collections';
import { sumDurationMinutes } from '../entries/entryState';
import { sumMaterials } from '../entries/materials';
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

export function sumOrderMaterials({ entries }: OrderRecords): Material[] {
  return sumMaterials(entries.flatMap(entry => entry.materials));
}
