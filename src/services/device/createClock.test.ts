import '../../../test/device/mockDeviceLibraries';
import { localizeMock } from '../../../test/device/localizeMock';
import { createClock } from './createClock';

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(createClock().getEpochMs()).toBe(1_800_000_000_000);
});

// A process has one time zone, so `.ci/run` repeats this file with each `TEST_TIME_ZONE`.
test.each(
  [
    { timeZone: 'Europe/Berlin', instant: '2027-03-28T00:59:00Z', expectedMinutes: 60 },
    { timeZone: 'Europe/Berlin', instant: '2027-03-28T01:00:00Z', expectedMinutes: 120 },
    { timeZone: 'America/New_York', instant: '2027-03-14T06:59:00Z', expectedMinutes: -300 },
    { timeZone: 'America/New_York', instant: '2027-03-14T07:00:00Z', expectedMinutes: -240 },
    { timeZone: 'Australia/Sydney', instant: '2027-04-03T15:59:00Z', expectedMinutes: 660 },
    { timeZone: 'Australia/Sydney', instant: '2027-04-03T16:00:00Z', expectedMinutes: 600 },
    { timeZone: 'Asia/Kolkata', instant: '2027-03-28T01:00:00Z', expectedMinutes: 330 },
  ].filter(({ timeZone }) => timeZone === process.env.TZ),
)('returns $expectedMinutes minutes at $instant in $timeZone', ({ instant, expectedMinutes }) => {
  expect(createClock().getUtcOffsetMinutes(Date.parse(instant))).toBe(expectedMinutes);
});

test.each([
  { timeZone: 'Europe/London', instant: '2027-01-13T11:00:59Z', expectedMinutes: 0 },
  { timeZone: 'Europe/London', instant: '2027-07-13T23:15:00Z', expectedMinutes: 60 },
  { timeZone: 'America/New_York', instant: '2027-01-01T02:00:00Z', expectedMinutes: -300 },
  { timeZone: 'Asia/Kolkata', instant: '2027-01-31T20:00:00Z', expectedMinutes: 330 },
])(
  'returns $expectedMinutes minutes at $instant when the phone moved to $timeZone after launch',
  ({ timeZone, instant, expectedMinutes }) => {
    const clock = createClock();

    localizeMock.timeZone = timeZone;

    expect(clock.getUtcOffsetMinutes(Date.parse(instant))).toBe(expectedMinutes);
  },
);
