import { memoize } from './memoize';

test('calculates once per distinct argument', () => {
  const calculate = jest.fn((minutes: number) => `${minutes} min`);

  [30, 45, 30].map(memoize(calculate));

  expect(calculate.mock.calls).toEqual([[30], [45]]);
});

test('returns each argument’s own result', () => {
  const formatMinutes = memoize((minutes: number) => `${minutes} min`);

  expect([30, 45, 30].map(formatMinutes)).toEqual(['30 min', '45 min', '30 min']);
});
