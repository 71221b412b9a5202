import type { Operation, OrderRecords } from '../../types/order';
import { groupBy } from '../../utils/collections';
import { sumDurationMinutes } from '../entries/entryState';
import { sumPlannedMinutes } from './operations';

export interface PlanProgress {
  recordedMinutes: number;
  /** `null` without planned hours. */
  plannedMinutes: number | null;
}

export interface OperationProgress extends PlanProgress {
  operation: Operation;
}

export function isOverPlan({ recordedMinutes, plannedMinutes }: PlanProgress): boolean {
  return plannedMinutes !== null && recordedMinutes > plannedMinutes;
}

export function listOperationProgress({ order, entries }: OrderRecords): OperationProgress[] {
  const entriesByOperationId = groupBy(entries, entry => entry.operationId);
  return order.operations.map(operation => ({
    operation,
    recordedMinutes: sumDurationMinutes(entriesByOperationId.get(operation.id) ?? []),
    plannedMinutes: sumPlannedMinutes([operation]),
  }));
}
