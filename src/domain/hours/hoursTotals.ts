import type { HoursFilter } from '../../types/hours';
import type { Material } from '../../types/timeEntry';
import type { OrderEntries } from './filterEntries';
import type { HoursBook } from './hoursBook';
import {
  sumByEmployee,
  sumByOperation,
  sumByOrder,
  sumOrderMaterials,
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

function sumUninvoicedMaterials({ order, entries }: OrderEntries): Material[] {
  const uninvoicedEntries = entries.filter(entry => entry.invoicedAt === null);
  return uninvoicedEntries.length < entries.length
    ? sumOrderMaterials([{ order, entries: uninvoicedEntries }])
    : [];
}

export function buildHoursTotals({ orders }: HoursBook, filter: HoursFilter): HoursTotals {
  const selectedOrder = filter.orderId === null ? undefined : orders[0];
  const employees = sumByEmployee(orders);
  return {
    total: sumSubtotals(employees),
    employees,
    orders: selectedOrder ? [] : sumByOrder(orders),
    operations: selectedOrder ? sumByOperation(selectedOrder) : [],
    materials: sumOrderMaterials(orders),
    uninvoicedMaterials: selectedOrder ? sumUninvoicedMaterials(selectedOrder) : [],
  };
}
