import { startPhonesWithOrder, type TestPhone } from '../../../test/factories/testPhone';
import { requireValue } from '../../../test/factories/unwrap';
import { buildOrderPayload, buildTimesCodePayload, buildTimesFilePayload } from './buildPayload';
import { encodeQrText } from './encodePayload';

async function startWithSentAndUnsentEntry() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const operationId = employee.getOperationId(orderId, 'Strip out');
  const sentEntry = await employee.addEntry(orderId, { date: '2027-01-11', operationId });
  await office.importText(await employee.sendTimes(orderId));
  const unsentEntry = await employee.addEntry(orderId);
  return { office, employee, orderId, sentEntry, unsentEntry };
}

function encodeOrderCode(office: TestPhone, orderId: string) {
  return encodeQrText(buildOrderPayload(office.getOrder(orderId).order, office.getProfile()));
}

test('puts sent and unsent entries in a times file', async () => {
  const { employee, orderId, sentEntry, unsentEntry } = await startWithSentAndUnsentEntry();
  const payload = buildTimesFilePayload(employee.getOrder(orderId), employee.getProfile());
  expect(payload.entries).toMatchObject([{ id: sentEntry.id }, { id: unsentEntry.id }]);
});

test('leaves imported entries out of a times file', async () => {
  const { office, orderId } = await startWithSentAndUnsentEntry();
  expect(buildTimesFilePayload(office.getOrder(orderId), office.getProfile()).entries).toEqual([]);
});

test('puts only unsent entries and their operations in a times code', async () => {
  const { employee, orderId, unsentEntry } = await startWithSentAndUnsentEntry();
  const payload = buildTimesCodePayload(employee.getOrder(orderId), employee.getProfile(), {
    includesSent: false,
  });
  expect(payload).toMatchObject({
    entries: [{ id: unsentEntry.id }],
    operations: [{ name: 'Tiling' }],
  });
});

test('escapes non-ASCII characters in a QR text', async () => {
  const { office } = await startPhonesWithOrder();
  const orderId = await office.createOrder({ title: 'Tür 🔧' });
  expect(requireValue(encodeOrderCode(office, orderId))).toContain('T\\u00fcr \\ud83d\\udd27');
});

test('returns no QR text for 1,300 Cyrillic characters of notes', async () => {
  const { office } = await startPhonesWithOrder();
  const orderId = await office.createOrder({ notes: 'ж'.repeat(1300) });
  expect(encodeOrderCode(office, orderId)).toBeNull();
});
