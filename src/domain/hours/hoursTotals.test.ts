import { startOfficeWithAdjustment } from '../../../test/factories/partlyInvoicedOrder';
import { startOfficePhone, type TestPhone } from '../../../test/factories/testPhone';
import { ALL_HOURS_FILTER } from './filterEntries';
import { buildHoursBook } from './hoursBook';
import { buildHoursTotals } from './hoursTotals';

let office: TestPhone;
let orderId: string;

function buildTotals(filterOrderId: string | null = null) {
  const filter = { ...ALL_HOURS_FILTER, orderId: filterOrderId };
  return buildHoursTotals(buildHoursBook(office.getData().orders, filter), filter);
}

beforeEach(async () => {
  office = await startOfficePhone();
  orderId = await office.createOrder();
});

test('lists an employee once, under the most frequent spelling', async () => {
  await office.addEntry(orderId, { employeeName: 'alex', date: '2027-01-04' });
  await office.addEntry(orderId, { employeeName: 'Alex', date: '2027-01-05' });
  await office.addEntry(orderId, { employeeName: 'Alex', date: '2027-01-06' });

  expect(buildTotals().employees).toMatchObject([{ name: 'Alex', minutes: 720, entryCount: 3 }]);
});

test('sorts employees by name, ignoring case and accents', async () => {
  await office.addEntry(orderId, { employeeName: 'Sam' });
  await office.addEntry(orderId, { employeeName: 'Özlem' });
  await office.addEntry(orderId, { employeeName: 'ben' });

  expect(buildTotals().employees.map(({ name }) => name)).toEqual(['ben', 'Özlem', 'Sam']);
});

test('lists the order with the most hours first', async () => {
  await office.addEntry(orderId, { manualMinutes: '2:00' });
  await office.addEntry(await office.createOrder(), { manualMinutes: '1:00' });
  await office.addEntry(await office.createOrder(), { manualMinutes: '3:00' });

  expect(buildTotals().orders.map(({ minutes }) => minutes)).toEqual([180, 120, 60]);
});

test('sums the operations that have entries when one order is selected', async () => {
  ({ office, orderId } = await startOfficeWithAdjustment());

  expect(buildTotals(orderId).operations).toEqual([
    { name: 'Tiling', minutes: 360, uninvoicedMinutes: -120, entryCount: 2 },
    { name: 'Fit fixtures', minutes: 30, uninvoicedMinutes: 30, entryCount: 1 },
  ]);
});

test('sums materials across orders', async () => {
  const materials = [{ name: 'Grout', quantity: 2.5, unit: 'kg' }];
  await office.addEntry(orderId, { manualMinutes: '1:00', materials });
  await office.addEntry(await office.createOrder(), { manualMinutes: '1:00', materials });

  expect(buildTotals().materials).toEqual([{ name: 'Grout', quantity: 5, unit: 'kg' }]);
});
