import { screen } from '@testing-library/react-native';
import { startOfficePhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { restartApp } from '../../renderApp';

/** The order passes the shape check at the start, but its card cannot be rendered. */
async function startWithUnrenderableOrder() {
  jest.spyOn(console, 'error').mockImplementation();
  const phone = await startOfficePhone();
  const { order } = phone.getOrder(await phone.createOrder());
  const text = JSON.stringify({ ...order, dueDate: 20270115 });
  phone.services.keyValueStore.values.set(`0/order/${order.id}`, text);
  return restartApp(phone);
}

test('says that the data is safe when a screen cannot be rendered', async () => {
  await startWithUnrenderableOrder();

  expect(screen.getByText(/^Your saved orders and hours are safe/)).toBeOnTheScreen();
});

test('exports all data when no screen can be rendered', async () => {
  const { services } = await startWithUnrenderableOrder();

  await pressControl('Export all data');

  expect(await screen.findByText('Export saved')).toBeOnTheScreen();
  expect(services.filePicker.savedFiles[0]?.text).toContain('Bathroom renovation');
});
