import { signOrder } from '../../../test/factories/signatures';
import { startPhonesWithOrder, type TestPhone } from '../../../test/factories/testPhone';
import { requireValue, unwrap } from '../../../test/factories/unwrap';
import { markInvoiced } from '../../store/orders/orderThunks';
import { getSignatureCoverage } from './signatureCoverage';
import { encodeFigures } from './signedEntry';

/** The employee, on rounding 15, has a signed entry, and the office has imported both. */
async function startPhonesWithSignature() {
  const { office, employee, orderId } = await startPhonesWithOrder({ roundingMin: 15 });
  const entry = await employee.addEntry(orderId, {
    end: '12:07',
    note: 'Wall done',
    materials: [{ name: 'Grout', quantity: 2.5, unit: 'kg' }],
  });
  await signOrder(employee, orderId);
  await office.importText(await employee.sendTimes(orderId));
  return { office, employee, orderId, entry };
}

async function startPhonesWithAdjustment() {
  const phones = await startPhonesWithSignature();
  const { office, employee, orderId, entry } = phones;
  unwrap(await office.dispatch(markInvoiced(orderId)));
  await employee.deleteEntry(entry);
  await office.importText(await employee.sendTimes(orderId));
  return phones;
}

function getLatestCoverage(phone: TestPhone, orderId: string) {
  const { signatures, entries } = phone.getOrder(orderId);
  return getSignatureCoverage(requireValue(signatures[signatures.length - 1]), entries);
}

test('is complete on the office phone when its rounding differs', async () => {
  const { office, orderId } = await startPhonesWithSignature();

  expect(getLatestCoverage(office, orderId).state).toBe('complete');
});

test('stays complete when the order is invoiced', async () => {
  const { office, orderId } = await startPhonesWithSignature();

  unwrap(await office.dispatch(markInvoiced(orderId)));

  expect(getLatestCoverage(office, orderId).state).toBe('complete');
});

test('is partial and covers the signed entry when another is added', async () => {
  const { employee, orderId, entry } = await startPhonesWithSignature();

  await employee.addEntry(orderId, { date: '2027-01-11' });

  expect(getLatestCoverage(employee, orderId)).toMatchObject({
    state: 'partial',
    coveredEntries: [{ id: entry.id }],
  });
});

test.each([
  { name: 'end', values: { end: '13:00' } },
  { name: 'date', values: { date: '2027-01-11' } },
  { name: 'break', values: { breakMin: '1' } },
  { name: 'employee', values: { employeeName: 'Sam' } },
  { name: 'note', values: { note: 'Wall and floor done' } },
  { name: 'quantity', values: { materials: [{ name: 'Grout', quantity: 25, unit: 'kg' }] } },
])('is changed when the office edits the $name', async ({ values }) => {
  const { office, orderId, entry } = await startPhonesWithSignature();

  await office.editEntry(entry, values);

  expect(getLatestCoverage(office, orderId).state).toBe('changed');
});

test('is changed when the office moves the entry to another operation', async () => {
  const { office, orderId, entry } = await startPhonesWithSignature();

  await office.editEntry(entry, { operationId: office.getOperationId(orderId, 'Strip out') });

  expect(getLatestCoverage(office, orderId).state).toBe('changed');
});

test('is changed when a later revision has the signed figures again', async () => {
  const { employee, orderId, entry } = await startPhonesWithSignature();

  await employee.editEntry(entry, { end: '13:00' });
  await employee.editEntry(entry, { end: '12:07' });

  expect(getLatestCoverage(employee, orderId).state).toBe('changed');
});

test('is changed when one of two signed entries is deleted', async () => {
  const { employee, orderId, entry } = await startPhonesWithSignature();
  await employee.addEntry(orderId, { date: '2027-01-11' });
  employee.services.clock.advanceMinutes(1);
  await signOrder(employee, orderId);

  await employee.deleteEntry(entry);

  expect(getLatestCoverage(employee, orderId).state).toBe('changed');
});

test('is changed when a signed and invoiced entry gets an adjustment', async () => {
  const { office, orderId } = await startPhonesWithAdjustment();

  expect(getLatestCoverage(office, orderId).state).toBe('changed');
});

test('is complete when the adjustment was shown at signing', async () => {
  const { office, orderId } = await startPhonesWithAdjustment();
  office.services.clock.advanceMinutes(1);

  await signOrder(office, orderId);

  expect(getLatestCoverage(office, orderId).state).toBe('complete');
});

test('encodes figures in the format that stored signatures have', async () => {
  const { entry } = await startPhonesWithSignature();

  expect(encodeFigures({ ...entry, operationId: 'id', note: 'ab' })).toBe(
    'id\tAlex\t2027-01-12T08:00:00+01:00\t2027-01-12T12:07:00+01:00\t0\t255\t6363201\tGrout\t2.5\tkg',
  );
});
