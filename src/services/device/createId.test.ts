import { createId } from './createId';

test('returns a version 4 UUID in lower case', () => {
  expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('returns no id twice in 10,000 calls', () => {
  expect(new Set(Array.from({ length: 10_000 }, createId)).size).toBe(10_000);
});
