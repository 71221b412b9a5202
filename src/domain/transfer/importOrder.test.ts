import { editSample, readSample, SAMPLE_ORDER_ID } from '../../../test/factories/samples';
import { startEmployeePhone, startOfficePhone } from '../../../test/factories/testPhone';
import { getLetterhead } from '../orders/letterhead';

const REPLACEMENT_OPERATION = { id: crypto.randomUUID(), position: 0, name: 'Paint' };

async function startWithSampleOrder(text = readSample('order')) {
  const employee = await startEmployeePhone();
  await employee.importText(text);
  return employee;
}

test('sets a new order to received', async () => {
  const employee = await startWithSampleOrder();
  expect(employee.getOrder(SAMPLE_ORDER_ID).order.status).toBe('received');
});

test('sorts operations by position', async () => {
  const text = editSample('order', { firstOperation: { position: 9 } });
  const { order } = (await startWithSampleOrder(text)).getOrder(SAMPLE_ORDER_ID);
  expect(order.operations.map(({ name }) => name)).toEqual(['Tiling', 'Fit fixtures', 'Strip out']);
});

test('keeps the status and entries on Update', async () => {
  const employee = await startWithSampleOrder();
  const entry = await employee.addEntry(SAMPLE_ORDER_ID);
  await employee.importText(editSample('order', { order: { title: 'Guest bathroom' } }));
  expect(employee.getOrder(SAMPLE_ORDER_ID)).toMatchObject({
    order: { title: 'Guest bathroom', status: 'in_progress' },
    entries: [entry],
  });
});

test('lists what Update changes', async () => {
  const employee = await startWithSampleOrder();
  const text = editSample('order', {
    order: { dueDate: null },
    firstOperation: { name: 'Demolish' },
  });
  expect(await employee.importText(text)).toMatchObject({
    update: { changedFields: ['dueDate'], changedOperations: [{ next: { name: 'Demolish' } }] },
  });
});

test('removes only operations without recorded time on Update', async () => {
  const employee = await startWithSampleOrder();
  await employee.addEntry(SAMPLE_ORDER_ID);
  await employee.importText(editSample('order', { file: { operations: [REPLACEMENT_OPERATION] } }));
  const { operations } = employee.getOrder(SAMPLE_ORDER_ID).order;
  expect(operations.map(({ name }) => name)).toEqual(['Paint', 'Tiling']);
});

test('warns when the file is older than the stored order', async () => {
  const employee = await startWithSampleOrder(
    editSample('order', { order: { updatedAt: '2027-01-12T10:00:00Z' } }),
  );
  const olderText = editSample('order', { order: { updatedAt: '2027-01-12T10:30:00+01:00' } });
  expect(await employee.importText(olderText)).toHaveProperty('update.isOlderThanStored', true);
});

test('refuses an order that uses an operation id of another order', async () => {
  const employee = await startWithSampleOrder();
  const text = editSample('order', { order: { id: crypto.randomUUID() } });
  expect(await employee.tryImportText(text)).toHaveProperty('error.code', 'idOfOtherOrder');
});

test('carries the office’s letterhead to the employee', async () => {
  const letterhead = { businessName: 'Brook & Sons', businessContact: '0221 555 0100' };
  const office = await startOfficePhone(letterhead);
  const orderId = await office.createOrder();
  const employee = await startWithSampleOrder(await office.handOut(orderId));
  expect(getLetterhead(employee.getOrder(orderId).order, employee.getProfile())).toEqual(
    letterhead,
  );
});
