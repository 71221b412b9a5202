import type { WorkOrder } from '../../types/order';
import type { Material, TimeEntry } from '../../types/timeEntry';
import { compareStrings, groupBy } from '../../utils/collections';
import { normalizeName, normalizeSearchText } from '../../utils/text';
import { sumMaterials } from '../entries/materials';
import type { OrderEntries } from './filterEntries';

export interface Subtotal {
  minutes: number;
  uninvoicedMinutes: number;
  entryCount: number;
}

export interface NamedSubtotal extends Subtotal {
  name: string;
}

export interface OrderSubtotal extends Subtotal {
  order: WorkOrder;
}

function createSubtotal(): Subtotal {
  return { minutes: 0, uninvoicedMinutes: 0, entryCount: 0 };
}

function addEntry(subtotal: Subtotal, entry: TimeEntry): Subtotal {
  subtotal.minutes += entry.durationMin;
  subtotal.uninvoicedMinutes += entry.invoicedAt === null ? entry.durationMin : 0;
  subtotal.entryCount += 1;
  return subtotal;
}

export function sumEntries(entries: readonly TimeEntry[]): Subtotal {
  return entries.reduce(addEntry, createSubtotal());
}

export function sumSubtotals(subtotals: readonly Subtotal[]): Subtotal {
  return subtotals.reduce(
    (sum, { minutes, uninvoicedMinutes, entryCount }) => ({
      minutes: sum.minutes + minutes,
      uninvoicedMinutes: sum.uninvoicedMinutes + uninvoicedMinutes,
      entryCount: sum.entryCount + entryCount,
    }),
    createSubtotal(),
  );
}

function compareNames(left: { name: string }, right: { name: string }): number {
  return compareStrings(normalizeSearchText(left.name), normalizeSearchText(right.name));
}

/** Sorted by name. An employee with several spellings appears once, under the most frequent. */
export function sumByEmployee(orders: readonly OrderEntries[]): NamedSubtotal[] {
  const subtotalsBySpelling = new Map<string, NamedSubtotal>();
  orders.forEach(({ entries }) =>
    entries.forEach(entry => {
      const name = entry.employeeName;
      const subtotal = subtotalsBySpelling.get(name);
      if (subtotal) {
        addEntry(subtotal, entry);
      } else {
        subtotalsBySpelling.set(name, { name, ...sumEntries([entry]) });
      }
    }),
  );
  const spellingsByName = groupBy([...subtotalsBySpelling.values()], ({ name }) =>
    normalizeName(name),
  );
  return [...spellingsByName.values()]
    .map(spellings => ({
      name: spellings.reduce((a, b) => (b.entryCount > a.entryCount ? b : a)).name,
      ...sumSubtotals(spellings),
    }))
    .sort(compareNames);
}

/** The order with the most hours comes first. */
export function sumByOrder(orders: readonly OrderEntries[]): OrderSubtotal[] {
  return orders
    .map(({ order, entries }) => {
      const { minutes, uninvoicedMinutes, entryCount } = sumEntries(entries);
      return { order, minutes, uninvoicedMinutes, entryCount };
    })
    .sort((left, right) => right.minutes - left.minutes);
}

/** Sorted by position. Operations without entries are omitted. */
export function sumByOperation({ order, entries }: OrderEntries): NamedSubtotal[] {
  const entriesByOperationId = groupBy(entries, entry => entry.operationId);
  return order.operations
    .map(({ id, name }) => ({ name, ...sumEntries(entriesByOperationId.get(id) ?? []) }))
    .filter(({ entryCount }) => entryCount > 0);
}

export function sumOrderMaterials(orders: readonly OrderEntries[]): Material[] {
  const entriesWithMaterials = orders.flatMap(({ entries }) =>
    entries.filter(entry => entry.materials.length > 0),
  );
  return sumMaterials(entriesWithMaterials.flatMap(entry => entry.materials));
}
