import { startPhonesWithOrder, type TestPhone } from '../../../test/factories/testPhone';
import { markInvoiced, undoInvoicing } from '../../store/orders/orderThunks';

/** The employee's entry A of 8:00 is on both phones. */
async function startWithImportedEntry() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const materials = [{ name: 'Tiles', quantity: 10, unit: 'm²' }];
  const entry = await employee.addEntry(orderId, { end: '16:00', materials });
  const exchange = async () => office.importText(await employee.sendTimes(orderId));
  const firstMail = await employee.sendTimes(orderId);
  await office.importText(firstMail);
  const getMinutes = () => office.getOrder(orderId).entries.map(({ durationMin }) => durationMin);
  return { office, employee, orderId, entry, firstMail, exchange, getMinutes };
}

async function startWithInvoicedEntry() {
  const phones = await startWithImportedEntry();
  await phones.office.dispatch(markInvoiced(phones.orderId));
  return phones;
}

async function importInSequence(office: TestPhone, mails: string[], sequence: number[]) {
  for (const mailNumber of sequence) {
    await office.importText(mails[mailNumber - 1] ?? '');
  }
}

test.each([[[1, 2, 3]], [[3, 2, 1]], [[2, 3, 1]], [[3]], [[1, 3, 1, 2, 3, 2]]])(
  'totals 8:30 when three mails are imported in the sequence %j',
  async sequence => {
    const { office, employee, orderId } = await startPhonesWithOrder();
    const entryA = await employee.addEntry(orderId, { manualMinutes: '8:00' });
    const entryB = await employee.addEntry(orderId, { manualMinutes: '2:00' });
    const mails = [await employee.sendTimes(orderId)];
    await employee.editEntry(entryA, { manualMinutes: '6:00' });
    await employee.addEntry(orderId, { manualMinutes: '1:00' });
    mails.push(await employee.sendTimes(orderId));
    await employee.deleteEntry(entryB);
    await employee.addEntry(orderId, { manualMinutes: '1:30' });
    mails.push(await employee.sendTimes(orderId));

    await importInSequence(office, mails, sequence);

    expect(office.getOrder(orderId).summary.recordedMinutes).toBe(510);
  },
);

test('reports a correction as already present, with the old and new minutes', async () => {
  const { employee, entry, exchange } = await startWithImportedEntry();
  await employee.editEntry(entry, { end: '14:00' });
  expect(await exchange()).toMatchObject({
    presentEntryCount: 1,
    corrections: [{ previousMinutes: 480, nextMinutes: 360 }],
  });
});

test('keeps the office’s edit when the old mail is imported again', async () => {
  const { office, entry, firstMail, getMinutes } = await startWithImportedEntry();
  await office.editEntry(entry, { end: '15:00' });
  await office.importText(firstMail);
  expect(getMinutes()).toEqual([420]);
});

test('keeps an entry deleted by the office when a correction arrives', async () => {
  const { office, employee, entry, exchange, getMinutes } = await startWithImportedEntry();
  await office.deleteEntry(entry);
  await employee.editEntry(entry, { end: '14:00' });
  await exchange();
  expect(getMinutes()).toEqual([]);
});

describe('of an invoiced entry', () => {
  test('leaves −0:30 not invoiced when 8:00 is deleted and recorded again as 7:30', async () => {
    const { office, employee, orderId, entry, exchange } = await startWithInvoicedEntry();
    await employee.deleteEntry(entry);
    await employee.addEntry(orderId, { start: '08:30', end: '16:00' });
    await exchange();
    expect(office.getOrder(orderId)).toMatchObject({
      entries: [{ durationMin: 480 }, { durationMin: 450 }, { durationMin: -480 }],
      summary: { recordedMinutes: 450, uninvoicedMinutes: -30 },
    });
  });

  test('adds one adjustment for each further difference', async () => {
    const { employee, entry, exchange, getMinutes } = await startWithInvoicedEntry();
    await employee.editEntry(entry, { end: '14:00' });
    await exchange();
    await employee.editEntry(entry, { end: '15:00' });
    await exchange();
    expect(getMinutes().sort((left, right) => left - right)).toEqual([-120, 60, 480]);
  });

  test('adds no second adjustment when the same correction arrives again', async () => {
    const { employee, entry, exchange, getMinutes } = await startWithInvoicedEntry();
    await employee.editEntry(entry, { end: '14:00' });
    await exchange();
    await exchange();
    expect(getMinutes()).toEqual([480, -120]);
  });

  test('counts no difference twice after the invoicing is undone', async () => {
    const { office, employee, orderId, entry, exchange } = await startWithInvoicedEntry();
    await employee.editEntry(entry, { end: '14:00' });
    await exchange();
    await office.dispatch(undoInvoicing(orderId));
    await employee.editEntry(entry, { end: '13:00' });
    await exchange();
    expect(office.getOrder(orderId).summary.recordedMinutes).toBe(300);
  });

  test('adjusts the difference in materials', async () => {
    const { employee, entry, exchange } = await startWithInvoicedEntry();
    await employee.editEntry(entry, { materials: [{ name: 'Tiles', quantity: 7.5, unit: 'm²' }] });
    expect(await exchange()).toMatchObject({
      corrections: [{ adjustment: { durationMin: 0, materials: [{ quantity: -2.5 }] } }],
    });
  });

  test('keeps the order invoiced when only the note changes', async () => {
    const { office, employee, orderId, entry, exchange } = await startWithInvoicedEntry();
    await employee.editEntry(entry, { note: 'North wall' });
    await exchange();
    expect(office.getOrder(orderId).order.status).toBe('invoiced');
  });
});
