import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { findNextOccurrenceMs, getTriggers } from './occurrences';

const berlin = createFakeClock();
const FIRE_AT = '2027-01-11T07:00:00+01:00';

describe('findNextOccurrenceMs', () => {
  test.each`
    name                                     | repeat        | now                            | expected
    ${'today while the time is ahead'}       | ${'daily'}    | ${'2027-01-13T06:59:59+01:00'} | ${'2027-01-13T07:00:00+01:00'}
    ${'tomorrow at the very time'}           | ${'daily'}    | ${'2027-01-13T07:00:00+01:00'} | ${'2027-01-14T07:00:00+01:00'}
    ${'the start date while that is ahead'}  | ${'daily'}    | ${'2027-01-02T06:00:00+01:00'} | ${FIRE_AT}
    ${'07:00 after the clocks go forward'}   | ${'daily'}    | ${'2027-03-27T07:00:01+01:00'} | ${'2027-03-28T07:00:00+02:00'}
    ${'07:00 after the clocks go back'}      | ${'daily'}    | ${'2027-10-30T07:00:01+02:00'} | ${'2027-10-31T07:00:00+01:00'}
    ${'Monday after the Friday occurrence'}  | ${'weekdays'} | ${'2027-01-15T07:00:01+01:00'} | ${'2027-01-18T07:00:00+01:00'}
    ${'Monday 07:00 across a changed clock'} | ${'weekdays'} | ${'2027-03-26T07:00:01+01:00'} | ${'2027-03-29T07:00:00+02:00'}
  `('returns $name for a $repeat reminder', ({ repeat, now, expected }) => {
    const nextMs = findNextOccurrenceMs({ fireAt: FIRE_AT, repeat }, Date.parse(now), berlin);

    expect(nextMs).toBe(Date.parse(expected));
  });

  test('returns Monday for a weekday reminder that starts on a Saturday', () => {
    const schedule = { fireAt: '2027-01-16T07:00:00+01:00', repeat: 'weekdays' } as const;

    expect(findNextOccurrenceMs(schedule, Date.parse(FIRE_AT), berlin)).toBe(
      Date.parse('2027-01-18T07:00:00+01:00'),
    );
  });

  test('returns 03:30 on the day that skips 02:30', () => {
    const schedule = { fireAt: '2027-01-11T02:30:00+01:00', repeat: 'daily' } as const;

    expect(findNextOccurrenceMs(schedule, Date.parse('2027-03-27T12:00:00Z'), berlin)).toBe(
      Date.parse('2027-03-28T03:30:00+02:00'),
    );
  });

  test('keeps the wall-clock time of a daily reminder in another time zone', () => {
    const london = createFakeClock({ timeZone: 'Europe/London' });
    const nowMs = Date.parse('2027-01-13T12:00:00Z');

    expect(findNextOccurrenceMs({ fireAt: FIRE_AT, repeat: 'daily' }, nowMs, london)).toBe(
      Date.parse('2027-01-14T07:00:00Z'),
    );
  });

  test('returns null once a one-off reminder is due', () => {
    const schedule = { fireAt: FIRE_AT, repeat: 'none' } as const;

    expect(findNextOccurrenceMs(schedule, Date.parse(FIRE_AT), berlin)).toBeNull();
  });
});

describe('getTriggers', () => {
  test('marks the weekdays whose next date lies before the start', () => {
    const schedule = { fireAt: '2027-01-18T07:00:00+01:00', repeat: 'weekdays' } as const;

    const triggers = getTriggers(schedule, Date.parse('2027-01-13T08:00:00+01:00'), berlin);

    expect(triggers.filter(trigger => !trigger.isNextCalendarMatch).map(({ key }) => key)).toEqual([
      'weekday4',
      'weekday5',
    ]);
  });
});
