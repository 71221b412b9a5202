import '../../../test/device/mockDeviceLibraries';
import { localizeMock } from '../../../test/device/localizeMock';
import { createClock } from './createClock';

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(createClock().getEpochMs()).toBe(1_800_000_000_000);
});

test.each([
  { instant: '2027-03-28T00:59:00Z', expectedMinutes: 60 },
  { instant: '2027-03-28T01:00:00Z', expectedMinutes: 120 },
])('returns $expectedMinutes minutes at $instant in Berlin', ({ instant, expectedMinutes }) => {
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
