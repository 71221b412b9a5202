import type { Operation, OrderRecords, WorkOrder } from '../../types/order';
import type { AppError } from '../../types/result';
import type { RunningTimer } from '../../types/timer';

export function findOperation(order: WorkOrder, operationId: string): Operation | undefined {
  return order.operations.find(({ id }) => id === operationId);
}

export function getOperationName(order: WorkOrder, operationId: string): string {
  return findOperation(order, operationId)?.name ?? '';
}

/** Returns `null` when no operation has planned hours. */
export function sumPlannedMinutes(
  operations: readonly Pick<Operation, 'plannedHours'>[],
): number | null {
  const plannedHours = operations.reduce((sum, { plannedHours: hours }) => sum + (hours ?? 0), 0);
  return plannedHours === 0 ? null : plannedHours * 60;
}

export function assignPositions(operations: readonly Omit<Operation, 'position'>[]): Operation[] {
  return operations.map(({ id, name, description, plannedHours }, position) => ({
    id,
    position,
    name,
    description,
    plannedHours,
  }));
}

/** Returns the reason why the operation cannot be removed from the order, or `null`. */
export function findOperationRemovalError(
  { order, entries }: OrderRecords,
  operationId: string,
  timer: RunningTimer | null,
): AppError | null {
  const details = { field: 'operations', params: { name: getOperationName(order, operationId) } };
  if (entries.some(entry => entry.operationId === operationId)) {
    return { code: 'operationHasEntries', ...details };
  }
  return timer?.operationId === operationId ? { code: 'operationHasTimer', ...details } : null;
}
