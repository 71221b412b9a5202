/** Groups keep the order in which their keys first occur. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Compares by code unit, which sorts ISO dates chronologically. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Returns the first index at which `isReached` holds, or the length. It must hold from there on. */
export function findBoundaryIndex<Item>(
  items: readonly Item[],
  isReached: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isReached(items[middleIndex] as Item)) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** `items` must be sorted by `compare`. */
export function insertSorted<Item>(
  items: readonly Item[],
  inserted: Item,
  compare: (left: Item, right: Item) => number,
): Item[] {
  const index = findBoundaryIndex(items, item => compare(item, inserted) > 0);
  return items.slice(0, index).concat([inserted], items.slice(index));
}

/** Like `groupBy`, for `items` that are sorted by their key. It reads only a few keys per group. */
export function groupSortedBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  let startIndex = 0;
  while (startIndex < items.length) {
    const key = getKey(items[startIndex] as Item);
    const endIndex = findBoundaryIndex(items, item => getKey(item) > key);
    if (endIndex <= startIndex || groups.has(key)) {
      throw new Error(`items is not sorted by key at index ${startIndex}`);
    }
    groups.set(key, items.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return groups;
}
