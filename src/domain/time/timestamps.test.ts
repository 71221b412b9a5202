import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { resolveLocalTime, toLocalTimestamp } from './timestamps';

test.each([
  ['Europe/Berlin', '2027-01-13T00:30:00+01:00'],
  ['America/New_York', '2027-01-12T18:30:00-05:00'],
  ['Australia/Sydney', '2027-01-13T10:30:00+11:00'],
  ['Asia/Kolkata', '2027-01-13T05:00:00+05:30'],
])('writes an instant in %s as %s', (timeZone, expectedTimestamp) => {
  const epochMs = Date.parse('2027-01-12T23:30:00Z');
  expect(toLocalTimestamp(epochMs, createFakeClock({ timeZone }))).toBe(expectedTimestamp);
});

test.each([
  ['Europe/Berlin', '2027-03-28'],
  ['America/New_York', '2027-03-14'],
  ['Australia/Sydney', '2027-10-03'],
])('returns null for 02:30 when %s skips it on %s', (timeZone, date) => {
  expect(resolveLocalTime(date, '02:30', createFakeClock({ timeZone }))).toBeNull();
});

test.each([
  ['Europe/Berlin', '2027-10-31', '02:30', '+02:00'],
  ['America/New_York', '2027-11-07', '01:30', '-04:00'],
  ['Australia/Sydney', '2027-04-04', '02:30', '+11:00'],
])('takes the first occurrence when %s repeats %s %s', (timeZone, date, time, expectedOffset) => {
  expect(resolveLocalTime(date, time, createFakeClock({ timeZone }))).toBe(
    `${date}T${time}:00${expectedOffset}`,
  );
});
