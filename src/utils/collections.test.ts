import { compareStrings, groupSortedBy, insertSorted } from './collections';

test.each([
  { name: 'into an empty list', items: [], expected: ['c'] },
  { name: 'first', items: ['d', 'e'], expected: ['c', 'd', 'e'] },
  { name: 'between two items', items: ['a', 'b', 'd'], expected: ['a', 'b', 'c', 'd'] },
  { name: 'last', items: ['a', 'b'], expected: ['a', 'b', 'c'] },
])('inserts an item $name', ({ items, expected }) => {
  expect(insertSorted(items, 'c', compareStrings)).toEqual(expected);
});

test('groups sorted items by their key', () => {
  const groups = groupSortedBy(['a1', 'a2', 'b1', 'c1', 'c2'], item => item.charAt(0));
  expect(Object.fromEntries(groups)).toEqual({ a: ['a1', 'a2'], b: ['b1'], c: ['c1', 'c2'] });
});
