import type { Operation, OrderRecords } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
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
  // An object, because on Hermes a Map hashes its key again at every access.
  const minutesByOperationId: Record<string, number> = {};
  for (let index = 0; index < entries.length; index += 1) {
    const { operationId, durationMin } = entries[index] as TimeEntry;
    minutesByOperationId[operationId] = (minutesByOperationId[operationId] ?? 0) + durationMin;
  }
  return order.operations.map(operation => ({
    operation,
    recordedMinutes: minutesByOperationId[operation.id] ?? 0,
    plannedMinutes: sumPlannedMinutes([operation]),
  }));
}
