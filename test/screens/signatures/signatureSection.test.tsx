import { screen } from '@testing-library/react-native';
import { signOrder } from '../../factories/signatures';
import { pressControl } from '../../pressControl';
import { openOrder } from '../orderDetail/openOrder';
import { startPhonesWithWork } from './openOrderAction';

const REMOVE_LABEL = 'Remove signature of Kim Miller';

async function startPhonesWithSignature() {
  const phones = await startPhonesWithWork();
  await signOrder(phones.employee, phones.orderId);
  return phones;
}

test('shows the office when the customer signed after an import', async () => {
  const { office, employee, orderId } = await startPhonesWithSignature();
  await office.importText(await employee.sendTimes(orderId));

  await openOrder(office);

  expect(screen.getByText('13 Jan 2027, 08:00')).toBeOnTheScreen();
});

test('says "Changed since signing" when a signed entry was edited', async () => {
  const { employee, entry } = await startPhonesWithSignature();
  await employee.editEntry(entry, { end: '13:00' });

  await openOrder(employee);

  expect(screen.getByText('Changed since signing')).toBeOnTheScreen();
});

test('names the covered hours when an entry was added later', async () => {
  const { employee, orderId } = await startPhonesWithSignature();
  await employee.addEntry(orderId, { manualMinutes: '1:30' });

  await openOrder(employee);

  expect(screen.getByText(/Covers 4:00 h of 5:30 h/)).toBeOnTheScreen();
});

test('removes an unsent signature when the user confirms', async () => {
  const { employee, orderId } = await startPhonesWithSignature();
  const { getOrder } = await openOrder(employee);
  await pressControl(REMOVE_LABEL);

  await pressControl('Remove');

  expect(getOrder(orderId).signatures).toEqual([]);
});

test('offers no removal when the signature was sent', async () => {
  const { employee, orderId } = await startPhonesWithSignature();
  await employee.sendTimes(orderId);

  await openOrder(employee);

  expect(screen.queryByRole('button', { name: REMOVE_LABEL })).not.toBeOnTheScreen();
});

test('shows all signatures on request when there are more than two', async () => {
  const { employee, orderId } = await startPhonesWithSignature();
  await signOrder(employee, orderId);
  await signOrder(employee, orderId);
  await openOrder(employee);

  await pressControl('Show all 3 signatures');

  expect(screen.getAllByRole('img', { name: 'Signature of Kim Miller' })).toHaveLength(3);
});
