import type { OrderAggregate } from '../../types/order';
import type { Material } from '../../types/timeEntry';
import { normalizeName, normalizeSearchText } from '../../utils/text';

const MAX_SUGGESTION_COUNT = 6;

export interface Suggestion<Value> {
  text: string;
  searchText: string;
  value: Value;
}

/** Returns one suggestion per name, the most frequent first. `values` can repeat a name. */
export function rankSuggestions<Value>(
  values: readonly Value[],
  getText: (value: Value) => string,
): Suggestion<Value>[] {
  const usesBySpelling = new Map<string, { value: Value; count: number }>();
  values.forEach(value => {
    const text = getText(value);
    const use = usesBySpelling.get(text) ?? { value, count: 0 };
    use.count += 1;
    usesBySpelling.set(text, use);
  });
  const suggestionsByName = new Map<string, Suggestion<Value>>();
  [...usesBySpelling]
    .sort(([, left], [, right]) => right.count - left.count)
    .forEach(([text, { value }]) => {
      const name = normalizeName(text);
      if (name !== '' && !suggestionsByName.has(name)) {
        suggestionsByName.set(name, { text, searchText: normalizeSearchText(text), value });
      }
    });
  return [...suggestionsByName.values()];
}

/** Returns the texts that contain `typedText`, except the one that is already typed in full. */
export function matchSuggestions(
  suggestions: readonly Suggestion<unknown>[],
  typedText: string,
): string[] {
  const query = normalizeSearchText(typedText.trim());
  return suggestions
    .filter(({ text, searchText }) => searchText.includes(query) && text !== typedText.trim())
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ text }) => text);
}

export function listMaterialSuggestions(orders: readonly OrderAggregate[]): Suggestion<Material>[] {
  const materials = orders.flatMap(({ entries }) => entries.flatMap(entry => entry.materials));
  return rankSuggestions(materials, material => material.name);
}

/** Takes the names from entries and from the orders' assignees. */
export function listEmployeeSuggestions(orders: readonly OrderAggregate[]): Suggestion<string>[] {
  const names = orders.flatMap(({ order, entries }) => [
    order.assigneeName,
    ...entries.map(entry => entry.employeeName),
  ]);
  return rankSuggestions(names, name => name);
}

export function listCustomerSuggestions(orders: readonly OrderAggregate[]) {
  return rankSuggestions(
    orders.map(({ order }) => order),
    order => order.customerName,
  );
}
