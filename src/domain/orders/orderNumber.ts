import type { AppData } from '../../types/appData';
import { requireProfile } from '../plan';

export function formatOrderNumber(prefix: string, counter: number): string {
  return `${prefix}${String(counter).padStart(4, '0')}`;
}

/** Skips numbers in use, which an imported order or a restored counter can cause. */
export function allocateOrderNumber(data: AppData): { number: string; nextOrderNumber: number } {
  const { orderNumberPrefix, nextOrderNumber } = requireProfile(data);
  const usedNumbers = new Set(data.orders.map(({ order }) => order.number));
  let counter = nextOrderNumber;
  while (usedNumbers.has(formatOrderNumber(orderNumberPrefix, counter))) {
    counter += 1;
  }
  return { number: formatOrderNumber(orderNumberPrefix, counter), nextOrderNumber: counter + 1 };
}
