import type { WorkOrder } from '../../types/order';
import type { IsoDate } from '../../types/time';
import { countDaysBetween } from '../time/calendar';
import { isOpenStatus } from './orderSorting';

/** Returns 0 for an order that is finished, has no due date or is not yet past it. */
export function countOverdueDays({ status, dueDate }: WorkOrder, today: IsoDate): number {
  return dueDate !== null && isOpenStatus(status)
    ? Math.max(0, countDaysBetween(dueDate, today))
    : 0;
}
