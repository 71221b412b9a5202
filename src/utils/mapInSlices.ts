import type { Result } from '../types/result';
import { sumBy } from './collections';
import { succeed } from './result';

interface SliceOptions<Item> {
  /** Returns the relative cost of mapping `item`. */
  getWeight(item: Item): number;
  sliceWeight: number;
  /** Receives the mapped share of the total weight, from 0 to 1, after each slice. */
  onProgress?: (fraction: number) => void;
}

/** A resolved promise would not do: rendering and touches wait for all pending microtasks. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Maps `items` without blocking the interface, and stops at the first failure. */
export async function mapInSlices<Item, Value>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result<Value>,
  { getWeight, sliceWeight, onProgress }: SliceOptions<Item>,
): Promise<Result<Value[]>> {
  const totalWeight = sumBy(items, getWeight);
  const values: Value[] = [];
  let mappedWeight = 0;
  let sliceEndWeight = sliceWeight;
  for (const item of items) {
    if (mappedWeight >= sliceEndWeight) {
      onProgress?.(mappedWeight / totalWeight);
      await yieldToEventLoop();
      sliceEndWeight = mappedWeight + sliceWeight;
    }
    const mapped = mapItem(item, values.length);
    if (!mapped.ok) {
      return mapped;
    }
    values.push(mapped.value);
    mappedWeight += getWeight(item);
  }
  onProgress?.(1);
  return succeed(values);
}
