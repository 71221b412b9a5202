import { buildOrderFormValues } from '../../../test/factories/formValues';
import { editSample, readSample, SAMPLE_ORDER_ID } from '../../../test/factories/samples';
import { startOfficePhone, startPhonesWithOrder } from '../../../test/factories/testPhone';
import { updateOrder } from '../../store/orders/orderThunks';
import type { RoundingMin } from '../../types/profile';

async function startWithSampleOrder(roundingMin: RoundingMin = 0) {
  const office = await startOfficePhone({ roundingMin });
  await office.importText(readSample('order'));
  return office;
}

test('imports the samples with 11:15 h in total', async () => {
  const office = await startWithSampleOrder();
  await office.importText(readSample('times'));
  expect(office.getOrder(SAMPLE_ORDER_ID).summary.recordedMinutes).toBe(675);
});

test('counts all entries as already present on a second import', async () => {
  const office = await startWithSampleOrder();
  await office.importText(readSample('times'));
  expect(await office.importText(readSample('times'))).toMatchObject({
    addedEntries: [],
    presentEntryCount: 3,
  });
});

test.each([
  ['Z', '2027-01-12T07:00:30.000Z', '2027-01-12T08:00:00+01:00'],
  ['no offset', '2027-01-12T08:00', '2027-01-12T08:00:00+01:00'],
  ['another offset', '2027-01-12T09:00:59+0200', '2027-01-12T09:00:00+02:00'],
])('stores a start with %s in whole minutes with an offset', async (_name, start, expected) => {
  const office = await startWithSampleOrder();
  await office.importText(editSample('times', { firstEntry: { start } }));
  expect(office.getOrder(SAMPLE_ORDER_ID).entries[0]?.start).toBe(expected);
});

test('applies the importer’s rounding to an entry without one', async () => {
  const office = await startWithSampleOrder(15);
  await office.importText(editSample('times', { firstEntry: { end: '2027-01-12T09:37+01:00' } }));
  expect(office.getOrder(SAMPLE_ORDER_ID).entries[0]?.durationMin).toBe(75);
});

test('keeps the employee’s rounding when the office has none', async () => {
  const { office, employee, orderId } = await startPhonesWithOrder({ roundingMin: 15 });
  await employee.addEntry(orderId, { end: '09:07' });
  await office.importText(await employee.sendTimes(orderId));
  expect(office.getOrder(orderId).summary.recordedMinutes).toBe(75);
});

test('names the order and its hours when the order is unknown', async () => {
  const office = await startOfficePhone();
  expect(await office.tryImportText(readSample('times'))).toMatchObject({
    error: { code: 'timesForUnknownOrder', params: { orderNumber: 'WO-0012', duration: '11:15' } },
  });
});

test('keeps the order’s text', async () => {
  const office = await startWithSampleOrder();
  await office.importText(editSample('times', { order: { title: 'Other title' } }));
  expect(office.getOrder(SAMPLE_ORDER_ID).order.title).toBe('Bathroom renovation');
});

test('recreates a deleted operation that a new entry refers to', async () => {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const operations = office.getOrder(orderId).order.operations.slice(0, 1);
  await office.dispatch(updateOrder(orderId, buildOrderFormValues({ operations })));
  await employee.addEntry(orderId);
  await office.importText(await employee.sendTimes(orderId));
  expect(office.getOrder(orderId).order.operations).toMatchObject([
    { name: 'Strip out' },
    { name: 'Tiling' },
  ]);
});

test('refuses to delete an entry of another order', async () => {
  const office = await startWithSampleOrder();
  const { id } = await office.addEntry(await office.createOrder());
  const text = editSample('times', { file: { deletedEntryIds: [id] } });
  expect(await office.tryImportText(text)).toHaveProperty('error.code', 'idOfOtherOrder');
});

test('refuses a file that would make a stored value exceed 1 MB', async () => {
  const office = await startWithSampleOrder();
  const [sampleEntry] = JSON.parse(readSample('times')).entries;
  const entries = Array.from({ length: 300 }, () => ({
    ...sampleEntry,
    id: crypto.randomUUID(),
    note: 'ж'.repeat(2000),
  }));
  expect(await office.tryImportText(editSample('times', { file: { entries } }))).toMatchObject({
    error: { code: 'storedValueTooLarge' },
  });
});
