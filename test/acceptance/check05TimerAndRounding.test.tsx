import { screen } from '@testing-library/react-native';
import { startPhonesWithOrder } from '../factories/testPhone';
import { pressControl } from '../pressControl';
import { getButton, openOrder } from '../screens/orderDetail/openOrder';

async function runTimerFrom0800To0907() {
  const { employee, orderId } = await startPhonesWithOrder({ roundingMin: 15 });
  const app = await openOrder(employee);
  app.services.clock.setTime('2027-01-13T08:00:00+01:00');
  await pressControl('Start timer for Tiling');
  app.services.clock.setTime('2027-01-13T09:07:00+01:00');
  await pressControl('Stop timer');
  return app.getOrder(orderId);
}

test('gives an entry of 1:15 h for 08:00–09:07 when rounding is 15', async () => {
  const { entries } = await runTimerFrom0800To0907();

  expect(getButton('Tiling, Today · 08:00–09:07, 1:15, Not sent')).toBeOnTheScreen();
  expect(entries).toMatchObject([{ source: 'timer', breakMin: 0, durationMin: 75 }]);
});

test('sets the order to in_progress when the timer is stopped', async () => {
  const { order } = await runTimerFrom0800To0907();

  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(order.status).toBe('in_progress');
});
