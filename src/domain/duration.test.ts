import { calculateDurationMinutes } from './duration';

const START = '2027-01-12T08:00:00+01:00';
const DEFAULTS = { start: START, breakMin: 0, manualMinutes: null, roundingMin: 0 };

test.each([
  { name: 'the span without a break', end: '2027-01-12T09:07:00+01:00', expected: 67 },
  {
    name: 'the span less the break',
    end: '2027-01-12T12:30:00+01:00',
    breakMin: 30,
    expected: 240,
  },
  { name: '67 rounded up to 15', end: '2027-01-12T09:07:00+01:00', roundingMin: 15, expected: 75 },
  { name: '67 rounded up to 5', end: '2027-01-12T09:07:00+01:00', roundingMin: 5, expected: 70 },
  { name: 'seconds truncated', end: '2027-01-12T09:00:20+01:00', roundingMin: 15, expected: 60 },
  { name: 'an end in another zone', end: '2027-01-12T11:00:00+00:00', expected: 240 },
  { name: 'unrounded manualMinutes', end: null, manualMinutes: 7, roundingMin: 15, expected: 7 },
  {
    name: 'manualMinutes beside an end',
    end: '2027-01-12T12:00:00+01:00',
    manualMinutes: 45,
    expected: 45,
  },
])('returns $expected minutes for $name', ({ expected, ...input }) => {
  expect(calculateDurationMinutes({ ...DEFAULTS, ...input })).toBe(expected);
});
