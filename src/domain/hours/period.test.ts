import { getPeriodAround, shiftPeriod } from './period';

test.each([
  { kind: 'week', date: '2027-01-06', direction: -1, expected: ['2026-12-28', '2027-01-03'] },
  { kind: 'week', date: '2027-03-24', direction: 1, expected: ['2027-03-29', '2027-04-04'] },
  { kind: 'month', date: '2027-01-31', direction: 1, expected: ['2027-02-01', '2027-02-28'] },
  { kind: 'month', date: '2028-03-31', direction: -1, expected: ['2028-02-01', '2028-02-29'] },
  { kind: 'month', date: '2027-02-10', direction: -1, expected: ['2027-01-01', '2027-01-31'] },
] as const)(
  'shifts the $kind of $date by $direction to $expected',
  ({ kind, date, direction, expected: [firstDate, lastDate] }) => {
    expect(shiftPeriod(getPeriodAround(kind, date), direction)).toEqual({
      kind,
      range: { firstDate, lastDate },
    });
  },
);

test('shifts a custom range by its own length', () => {
  const range = { firstDate: '2027-01-05', lastDate: '2027-01-14' };

  expect(shiftPeriod({ kind: 'custom', range }, 1).range).toEqual({
    firstDate: '2027-01-15',
    lastDate: '2027-01-24',
  });
});

test('keeps the period when the previous one would start before 1900', () => {
  const period = getPeriodAround('month', '1900-01-15');

  expect(shiftPeriod(period, -1)).toBe(period);
});
