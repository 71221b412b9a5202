import { screen } from '@testing-library/react-native';
import { startOfficePhone } from '../factories/testPhone';
import { openApp } from '../screens/transfer/transferApp';

async function openHandOutOfSavedOrder() {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();
  const office = await openApp(phone);
  await office.openHandOut();
  return { office, orderId };
}

test('shows a QR code when Hand out opens for an order of 3 operations', async () => {
  await openHandOutOfSavedOrder();

  expect(screen.getByRole('img', { name: 'QR code of WO-0001' })).toBeOnTheScreen();
});

test('changes the status to handed_out when Hand out opens', async () => {
  const { office, orderId } = await openHandOutOfSavedOrder();

  expect(office.getOrder(orderId).order.status).toBe('handed_out');
});
