import { screen } from '@testing-library/react-native';
import { startOfficePhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { restartApp } from '../../renderApp';

const DAMAGED_TEXT = '{"orderId":';

async function dismissDamageNotice() {
  const phone = await startOfficePhone();
  phone.services.keyValueStore.values.set('0/timer', DAMAGED_TEXT);
  const app = await restartApp(phone);
  await pressControl('I have checked my hours');
  return app;
}

test('shows no notice after a restart once it was dismissed', async () => {
  await restartApp(await dismissDamageNotice());

  expect(screen.queryByText(/damaged/)).not.toBeOnTheScreen();
});

test('keeps the damaged text when the notice is dismissed', async () => {
  const app = await restartApp(await dismissDamageNotice());

  expect(app.getData().damagedRecords).toEqual([{ key: 'timer', text: DAMAGED_TEXT }]);
});

test('shows the notice again when another record is damaged', async () => {
  const app = await dismissDamageNotice();
  app.services.keyValueStore.values.set('0/reminders', '[{');

  await restartApp(app);

  expect(screen.getByText('1 stored record is damaged')).toBeOnTheScreen();
});
