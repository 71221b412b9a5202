import { screen } from '@testing-library/react-native';
import { markInvoiced } from '../../../src/store/orders/orderThunks';
import { startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { pickTime } from '../../pickers';
import { pressControl } from '../../pressControl';
import { openOrder } from '../orderDetail/openOrder';

async function openEditor(phone: TestPhone, rowName: string | RegExp = 'Add entry') {
  const app = await openOrder(phone);
  await pressControl(rowName);
  return app;
}

async function pickInterval(start: string, end: string) {
  await pickTime('Start', start);
  await pickTime('End', end);
}

test('saves an interval less the default break', async () => {
  const { employee, orderId } = await startPhonesWithOrder({ defaultBreakMin: 30 });
  const { getOrder } = await openEditor(employee);
  await pickInterval('07:30', '12:00');
  await pressControl('Save entry');
  expect(getOrder(orderId).entries).toMatchObject([{ breakMin: 30, durationMin: 240 }]);
});

test('explains the rounding before saving', async () => {
  const { employee } = await startPhonesWithOrder({ roundingMin: 15 });
  await openEditor(employee);
  await pickInterval('12:00', '16:37');
  expect(screen.getByText('4:37 worked, rounded up to 15 minutes')).toBeOnTheScreen();
});

test('shows how a typed duration is read', async () => {
  const { employee } = await startPhonesWithOrder();
  const { user } = await openEditor(employee);
  await pressControl('Duration only', 'radio');
  await user.type(screen.getByLabelText('Duration'), '1,5');
  expect(screen.getByText('That is 1 h 30 min')).toBeOnTheScreen();
});

test('refuses an end before the start until Ends next day is on', async () => {
  const { employee } = await startPhonesWithOrder();
  await openEditor(employee);
  await pickInterval('22:00', '02:30');
  await pressControl('Save entry');
  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
});

test('saves a night shift when Ends next day is on', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  const { getOrder } = await openEditor(employee);
  await pickInterval('22:00', '02:30');
  await pressControl('Ends next day', 'switch');
  await pressControl('Save entry');
  expect(getOrder(orderId).entries).toMatchObject([{ end: '2027-01-14T02:30:00+01:00' }]);
});

test('names the order of the entry', async () => {
  await openEditor((await startPhonesWithOrder()).employee);
  expect(screen.getByText('WO-0001 Bathroom renovation')).toBeOnTheScreen();
});

test('names an overlap in 12-hour times when the phone uses them', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId, { date: '2027-01-13', end: '13:00' });
  employee.services.deviceLocale.setSettings({ uses24HourClock: false });
  await openEditor(employee);
  await pickInterval('12:00', '14:00');
  await pressControl('Save entry');
  expect(screen.getByText('Overlaps Tiling, 8:00 AM–1:00 PM, on WO-0001')).toBeOnTheScreen();
});

test('lets the office record time under another name', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  const { user, getOrder } = await openEditor(office);
  await user.clear(screen.getByLabelText('Employee'));
  await pressControl('Alex');
  await pickInterval('08:00', '09:00');
  await pressControl('Save entry');
  expect(getOrder(orderId).entries).toMatchObject([{ employeeName: 'Alex' }]);
});

test('saves a material whose quantity is typed with a comma', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId);
  const { user, getOrder } = await openEditor(employee, /08:00–12:00/);
  await pressControl('Add material');
  await user.type(screen.getByLabelText('Material'), 'Grout');
  await user.paste(screen.getByLabelText('Quantity'), '2,5');
  await pressControl('kg');
  await pressControl('Add');
  await pressControl('Save entry');
  expect(getOrder(orderId).entries[0]?.materials).toEqual([
    { name: 'Grout', quantity: 2.5, unit: 'kg' },
  ]);
});

test('fills in the unit of a suggested material', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId, { materials: [{ name: 'Grout', quantity: 1, unit: 'bag' }] });
  await openEditor(employee);
  await pressControl('Add material');
  await pressControl('Grout');
  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('bag');
});

test('asks before a typed material is cancelled', async () => {
  const { user } = await openEditor((await startPhonesWithOrder()).employee);
  await pressControl('Add material');
  await user.paste(screen.getByLabelText('Material'), 'Grout');
  await pressControl('Cancel');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('refuses a 51st material', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  const materials = Array.from({ length: 50 }, () => ({ name: 'Grout', quantity: 1, unit: '' }));
  await employee.addEntry(orderId, { materials });
  const { user } = await openEditor(employee, /08:00–12:00/);
  await user.press(screen.getByText('Add material'));
  expect(screen.getByText('An entry holds up to 50 materials')).toBeOnTheScreen();
});

test('keeps the typed values when the write fails', async () => {
  const { employee } = await startPhonesWithOrder();
  const { services } = await openEditor(employee);
  await pickInterval('08:00', '09:00');
  services.keyValueStore.failNextWrite();
  await pressControl('Save entry');
  await pressControl('OK');
  expect(screen.getByRole('button', { name: 'End, 09:00' })).toBeOnTheScreen();
});

test('asks before a changed form is closed', async () => {
  const { employee } = await startPhonesWithOrder();
  await openEditor(employee);
  await pickTime('Start', '08:00');
  await pressControl('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('deletes an entry after a confirmation', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId);
  const { getOrder } = await openEditor(employee, /08:00–12:00/);
  await pressControl('Delete');
  await pressControl('Delete entry');
  expect(getOrder(orderId).entries).toEqual([]);
});

test('shows an invoiced entry as read-only', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.addEntry(orderId);
  await office.dispatch(markInvoiced(orderId));
  await openEditor(office, /08:00–12:00/);
  expect(screen.getByText('Marked as invoiced: Today, 08:00.')).toBeOnTheScreen();
});
