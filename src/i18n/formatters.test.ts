import { createFixedTimeZone } from '../domain/time/timestamps';
import { createFormatters, type FormatSettings } from './formatters';

function buildFormatters(overrides: Partial<FormatSettings> = {}) {
  return createFormatters({
    language: 'en',
    today: '2027-01-13',
    uses24HourClock: true,
    timeZone: createFixedTimeZone(60),
    ...overrides,
  });
}

test.each([
  { language: 'en', date: '2027-01-15', expected: 'Fri 15 Jan' },
  { language: 'en', date: '2026-12-31', expected: 'Thu 31 Dec 2026' },
  { language: 'en', date: '2027-01-13', expected: 'Today' },
  { language: 'de', date: '2027-01-15', expected: 'Fr, 15. Jan.' },
  { language: 'de', date: '2027-01-12', expected: 'Gestern' },
] as const)('writes $date as $expected in $language', ({ language, date, expected }) => {
  expect(buildFormatters({ language }).formatRelativeDate(date)).toBe(expected);
});

test.each([
  { name: 'one day', firstDate: '2027-01-11', lastDate: '2027-01-11', expected: '11 Jan' },
  { name: 'one month', firstDate: '2027-01-11', lastDate: '2027-01-17', expected: '11–17 Jan' },
  {
    name: 'two months',
    firstDate: '2027-01-28',
    lastDate: '2027-02-03',
    expected: '28 Jan – 3 Feb',
  },
  {
    name: 'two years',
    firstDate: '2026-12-28',
    lastDate: '2027-01-03',
    expected: '28 Dec 2026 – 3 Jan 2027',
  },
])('writes a range within $name as $expected', ({ firstDate, lastDate, expected }) => {
  expect(buildFormatters().formatDateRange({ firstDate, lastDate })).toBe(expected);
});

test.each([
  { time: '00:05', expected: '12:05\u00a0AM' },
  { time: '12:00', expected: '12:00\u00a0PM' },
  { time: '16:30', expected: '4:30\u00a0PM' },
])('writes $time as $expected on a 12-hour clock', ({ time, expected }) => {
  expect(buildFormatters({ uses24HourClock: false }).formatTime(time)).toBe(expected);
});

test('writes a UTC timestamp in the time zone of the device', () => {
  expect(buildFormatters().formatTimestamp('2027-01-12T23:30:00.000Z')).toBe('Today, 00:30');
});
