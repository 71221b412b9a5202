import { screen } from '@testing-library/react-native';
import { startTimer } from '../../../src/store/timer/timerThunks';
import { startPhonesWithOrder } from '../../factories/testPhone';
import { pickTime } from '../../pickers';
import { pressControl } from '../../pressControl';
import { restartApp } from '../../renderApp';

async function stopTimerStartedAt1530(stopTimestamp: string) {
  const { employee, orderId } = await startPhonesWithOrder();
  employee.services.clock.setTime('2027-01-13T15:30:00+01:00');
  await employee.dispatch(startTimer({ orderId, operationId: employee.getOperationId(orderId) }));
  employee.services.clock.setTime(stopTimestamp);
  const app = await restartApp(employee);
  await pressControl(/^Stop/);
  return app;
}

test('asks for the end of a timer that ran overnight', async () => {
  await stopTimerStartedAt1530('2027-01-14T07:00:00+01:00');
  expect(screen.getByText('The timer ran for 15 hours. When did you finish?')).toBeOnTheScreen();
});

test('saves a corrected end that is after the start on the same day', async () => {
  const { getData } = await stopTimerStartedAt1530('2027-01-14T07:00:00+01:00');
  await pickTime('End', '17:00');
  await pressControl('Save entry');
  expect(getData()).toMatchObject({ timer: null, orders: [{ entries: [{ durationMin: 90 }] }] });
});

test('leaves the end empty when the timer ran for several days', async () => {
  await stopTimerStartedAt1530('2027-01-18T07:00:00+01:00');
  expect(screen.getByRole('button', { name: 'End, --:--' })).toBeOnTheScreen();
});

test('keeps the timer when the review is closed', async () => {
  const { getData } = await stopTimerStartedAt1530('2027-01-13T13:20:00+01:00');
  await pressControl('Close');
  expect(getData().timer).toMatchObject({ start: '2027-01-13T15:30:00+01:00' });
});

test('ends the timer without an entry after Discard is confirmed', async () => {
  const { getData } = await stopTimerStartedAt1530('2027-01-13T15:30:20+01:00');
  await pressControl('Discard');
  await pressControl('Discard time');
  expect(getData()).toMatchObject({ timer: null, orders: [{ entries: [] }] });
});
