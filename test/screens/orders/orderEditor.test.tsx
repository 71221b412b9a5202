import { screen } from '@testing-library/react-native';
import { buildOperationInput } from '../../factories/formValues';
import { startOfficePhone, startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { pickDate } from '../../pickers';
import { chooseFromMenu, pressControl } from '../../pressControl';
import { restartApp } from '../../renderApp';
import { openOrder } from '../orderDetail/openOrder';

async function openNewOrder(office: TestPhone) {
  const app = await restartApp(office);
  await pressControl(/^(Create order|Add or import)$/);
  return app;
}

async function openFromFooter(office: TestPhone, action: string) {
  const app = await openOrder(office);
  await pressControl(action);
  return app;
}

async function openFromMenu(office: TestPhone, action: string) {
  const app = await openOrder(office);
  await chooseFromMenu(action);
  return app;
}

function listOperationNames({ getOrder }: TestPhone, orderId: string) {
  return getOrder(orderId).order.operations.map(({ name }) => name);
}

test('saves a draft with the typed details and operations', async () => {
  const { user, getData } = await openNewOrder(await startOfficePhone());
  await user.paste(screen.getByLabelText('Title'), ' Roof repair ');
  await user.paste(screen.getByLabelText('Customer'), 'Oakfield School');
  await pickDate('Due date', '2027-01-18');
  await pressControl('Add operation');
  await user.paste(screen.getByLabelText('Name'), 'Replace slates');
  await user.paste(screen.getByLabelText('Planned hours'), '2,25');
  await pressControl('Add another');
  await user.paste(screen.getByLabelText('Name'), 'Gutter');
  await pressControl('Done');
  await pressControl('Save order');

  expect(getData().orders[0]?.order).toMatchObject({
    status: 'draft',
    title: 'Roof repair',
    dueDate: '2027-01-18',
    operations: [
      { name: 'Replace slates', plannedHours: 2.25 },
      { name: 'Gutter', plannedHours: null },
    ],
  });
});

test('refuses planned hours that are not quarter hours', async () => {
  const { user } = await openNewOrder(await startOfficePhone());
  await pressControl('Add operation');
  await user.paste(screen.getByLabelText('Planned hours'), '2.1');
  await pressControl('Done');
  expect(screen.getByText(/in quarter hours/)).toBeOnTheScreen();
});

test('fills in the address of a suggested customer', async () => {
  const office = await startOfficePhone();
  await office.createOrder();
  const { user } = await openNewOrder(office);
  await pressControl(/^Create order/);
  await user.paste(screen.getByLabelText('Customer'), 'mill');
  await pressControl('Miller family');
  expect(screen.getByLabelText('Site address')).toHaveDisplayValue('14 Linden Road');
});

test('asks before a changed order is closed', async () => {
  const { user } = await openNewOrder(await startOfficePhone());
  await user.paste(screen.getByLabelText('Title'), 'Roof repair');
  await pressControl('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('saves the new sequence after an operation is moved up', async () => {
  const office = await startOfficePhone();
  const orderId = await office.createOrder();
  const app = await openFromFooter(office, 'Edit');
  await pressControl('Move Fit fixtures up');
  await pressControl('Save order');
  expect(listOperationNames(app, orderId)).toEqual(['Strip out', 'Fit fixtures', 'Tiling']);
});

test('deletes an operation that has no entries', async () => {
  const office = await startOfficePhone();
  const orderId = await office.createOrder();
  const app = await openFromFooter(office, 'Edit');
  await pressControl(/^Tiling/);
  await pressControl('Delete');
  await pressControl('Save order');
  expect(listOperationNames(app, orderId)).toEqual(['Strip out', 'Fit fixtures']);
});

test('blocks deleting an operation that has entries', async () => {
  const office = await startOfficePhone();
  await office.addEntry(await office.createOrder());
  await openFromMenu(office, 'Edit');
  await pressControl(/^Tiling/);
  await pressControl('Delete');
  expect(screen.getByText('“Tiling” has recorded time and cannot be deleted')).toBeOnTheScreen();
});

test('refuses a 51st operation', async () => {
  const office = await startOfficePhone();
  await office.createOrder({ operations: Array.from({ length: 50 }, () => buildOperationInput()) });
  const { user } = await openFromFooter(office, 'Edit');
  await user.press(screen.getByText('Add operation'));
  expect(screen.getByText('An order holds up to 50 operations')).toBeOnTheScreen();
});

test('duplicates an order with new operation ids and no entries', async () => {
  const office = await startOfficePhone();
  const orderId = await office.createOrder();
  await office.addEntry(orderId);
  const { getData } = await openFromMenu(office, 'Duplicate');
  await pressControl('Save order');

  expect(getData().orders[1]).toMatchObject({
    order: {
      number: 'WO-0002',
      operations: [
        { name: 'Strip out' },
        { name: 'Tiling', id: expect.not.stringContaining(office.getOperationId(orderId)) },
        { name: 'Fit fixtures' },
      ],
    },
    entries: [],
  });
});

test('leads to Hand out after an order in progress is changed', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.addEntry(orderId);
  const { user } = await openFromMenu(office, 'Edit');
  await user.paste(screen.getByLabelText('Title'), 'Guest bathroom');
  await pressControl('Save order');

  await pressControl('Hand out again');

  expect(screen.getByRole('heading', { name: 'Hand out' })).toBeOnTheScreen();
});
