import { normalizeUtcTimestamp } from './importedTimestamp';

test.each([
  ['2027-01-12T08:00:05.123Z', '2027-01-12T08:00:05.123Z'],
  ['2027-01-12t08:00z', '2027-01-12T08:00:00.000Z'],
  ['2027-01-12T08:00+01', '2027-01-12T07:00:00.000Z'],
  ['2027-01-12 08:00:05.5-0330', '2027-01-12T11:30:05.500Z'],
  ['2027-01-12T08:00:05.123999+01:00', '2027-01-12T07:00:05.123Z'],
])('converts %s to %s', (text, expected) => {
  expect(normalizeUtcTimestamp(text)).toBe(expected);
});
