import { startPhonesWithOrder } from '../../test/factories/testPhone';
import { toEntries, toEntryRows } from './entryRows';

async function createEntries() {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId, { date: '2027-01-10' });
  await employee.addEntry(orderId, { date: '2027-01-11' });
  await employee.sendTimes(orderId);
  await employee.addEntry(orderId, { employeeName: 'Sam' });
  return { orderId, entries: employee.getOrder(orderId).entries };
}

test('reads the entries that were written, with repeated and changing texts', async () => {
  const { orderId, entries } = await createEntries();
  expect(toEntries(toEntryRows(entries), orderId)).toEqual(entries);
});

test('writes a text once when consecutive entries share it', async () => {
  const { entries } = await createEntries();
  expect(JSON.stringify(toEntryRows(entries)).match(/Alex/g)).toEqual(['Alex']);
});

test('refuses rows whose first refers to a row above', async () => {
  const { orderId, entries } = await createEntries();
  expect(toEntries(toEntryRows(entries).slice(1), orderId)).toBeNull();
});
