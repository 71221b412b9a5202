import type { HoursFilter } from '../../types/hours';
import type { Material, TimeEntry } from '../../types/timeEntry';
import { sumMaterials } from '../entries/materials';
import type { HoursBook } from './hoursBook';
import {
  sumByEmployee,
  sumByOperation,
  sumByOrder,
  sumSubtotals,
  type NamedSubtotal,
  type OrderSubtotal,
  type Subtotal,
} from './subtotals';

export interface HoursTotals {
  total: Subtotal;
  employees: NamedSubtotal[];
  /** Empty when the filter selects one order. */
  orders: OrderSubtotal[];
  /** Empty unless the filter selects one order. */
  operations: NamedSubtotal[];
  materials: Material[];
  /** Empty unless the filter selects one order and some of its entries are invoiced. */
  uninvoicedMaterials: Material[];
}

function sumEntryMaterials(entries: readonly TimeEntry[]): Material[] {
  return sumMaterials(entries.flatMap(entry => entry.materials));
}

function sumUninvoicedMaterials(entries: readonly TimeEntry[]): Material[] {
  const uninvoicedEntries = entries.filter(entry => entry.invoicedAt === null);
  return uninvoicedEntries.length < entries.length ? sumEntryMaterials(uninvoicedEntries) : [];
}

export function buildHoursTotals({ orders }: HoursBook, filter: HoursFilter): HoursTotals {
  const selectedOrder = filter.orderId === null ? undefined : orders[0];
  const employees = sumByEmployee(orders);
  return {
    total: sumSubtotals(employees),
    employees,
    orders: selectedOrder ? [] : sumByOrder(orders),
    operations: selectedOrder ? sumByOperation(selectedOrder) : [],
    materials: sumEntryMaterials(
      orders.flatMap(({ entries }) => entries.filter(entry => entry.materials.length > 0)),
    ),
    uninvoicedMaterials: selectedOrder ? sumUninvoicedMaterials(selectedOrder.entries) : [],
  };
}
