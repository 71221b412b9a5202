import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createReminderFormValues } from './reminderForm';

test.each`
  name                                | now        | date            | time
  ${'the next full hour'}             | ${'13:37'} | ${'2027-01-13'} | ${'14:00'}
  ${'a later hour when that is near'} | ${'13:50'} | ${'2027-01-13'} | ${'15:00'}
  ${'the next day before midnight'}   | ${'23:10'} | ${'2027-01-14'} | ${'00:00'}
`('proposes $name', ({ now, date, time }) => {
  const clock = createFakeClock({ now: `2027-01-13T${now}:00+01:00` });

  expect(createReminderFormValues(undefined, clock.getEpochMs(), clock)).toMatchObject({
    date,
    time,
  });
});
