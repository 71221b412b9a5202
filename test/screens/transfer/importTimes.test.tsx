import { screen } from '@testing-library/react-native';
import { markDone, markInvoiced } from '../../../src/store/orders/orderThunks';
import { editSample, readSample, SAMPLE_ORDER_ID } from '../../factories/samples';
import { signOrder } from '../../factories/signatures';
import { startOfficePhone, startPhonesWithOrder } from '../../factories/testPhone';
import { unwrap } from '../../factories/unwrap';
import { pressControl } from '../../pressControl';
import { openAppAtScan, toFile } from './transferApp';

/** The office has imported one entry of 8:00 h. */
async function startAfterFirstMail() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const entry = await employee.addEntry(orderId, { start: '08:00', end: '16:00' });
  await office.importText(await employee.sendTimes(orderId));

  async function previewNextMail() {
    const text = await employee.sendTimes(orderId);
    const app = await openAppAtScan(office);
    await app.chooseFiles(toFile(text));
    return app;
  }

  return { office, employee, orderId, entry, previewNextMail };
}

describe('the preview', () => {
  test('shows a correction with both durations', async () => {
    const { employee, entry, previewNextMail } = await startAfterFirstMail();
    await employee.editEntry(entry, { end: '14:00' });

    await previewNextMail();

    expect(screen.getByText('8:00 → 6:00')).toBeOnTheScreen();
  });

  test('shows a deletion', async () => {
    const { employee, entry, previewNextMail } = await startAfterFirstMail();
    await employee.deleteEntry(entry);

    await previewNextMail();

    expect(screen.getByText('8:00 → deleted')).toBeOnTheScreen();
  });

  test('shows the adjustment when the corrected entry is invoiced', async () => {
    const { office, employee, orderId, entry, previewNextMail } = await startAfterFirstMail();
    unwrap(await office.dispatch(markInvoiced(orderId)));
    await employee.editEntry(entry, { end: '14:00' });

    await previewNextMail();

    expect(screen.getByText('Already invoiced: adjustment of −2:00 h')).toBeOnTheScreen();
  });

  test('says that the hours stay the same when only the note was corrected', async () => {
    const { employee, entry, previewNextMail } = await startAfterFirstMail();
    await employee.editEntry(entry, { note: 'North wall' });

    await previewNextMail();

    expect(screen.getByText('Details changed, same hours')).toBeOnTheScreen();
  });

  test.each([
    {
      field: 'note',
      values: { note: 'North wall' },
      expectedText: 'Already invoiced: stays as it is',
    },
    {
      field: 'materials',
      values: { materials: [{ name: 'Grout', quantity: 2, unit: 'kg' }] },
      expectedText: 'Already invoiced: adjustment of the materials',
    },
  ])(
    'explains a correction of only the $field of an invoiced entry',
    async ({ values, expectedText }) => {
      const { office, employee, orderId, entry, previewNextMail } = await startAfterFirstMail();
      unwrap(await office.dispatch(markInvoiced(orderId)));
      await employee.editEntry(entry, values);

      await previewNextMail();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('flags an entry that overlaps another of the same employee', async () => {
    const { office, employee, orderId, previewNextMail } = await startAfterFirstMail();
    await office.addEntry(orderId, { date: '2027-01-11', employeeName: 'Alex' });
    await employee.addEntry(orderId, { date: '2027-01-11' });

    await previewNextMail();

    expect(screen.getByText('Overlaps another entry')).toBeOnTheScreen();
  });

  test('lists the materials of a new entry', async () => {
    const { employee, orderId, previewNextMail } = await startAfterFirstMail();
    const materials = [{ name: 'Grout', quantity: 2.5, unit: 'kg' }];
    await employee.addEntry(orderId, { date: '2027-01-11', materials });

    await previewNextMail();

    expect(screen.getByText('2.5 kg Grout')).toBeOnTheScreen();
  });

  test('names who signed', async () => {
    const { employee, orderId, previewNextMail } = await startAfterFirstMail();
    await signOrder(employee, orderId, { signerName: 'Pat Miller' });

    await previewNextMail();

    expect(screen.getByText('Signed by Pat Miller')).toBeOnTheScreen();
  });

  test('names who has finished', async () => {
    const { employee, orderId, previewNextMail } = await startAfterFirstMail();
    unwrap(await employee.dispatch(markDone(orderId)));

    await previewNextMail();

    expect(
      screen.getByText('Alex has finished WO-0001. The order will be marked done.'),
    ).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('counts corrections on a second line', async () => {
    const { employee, entry, previewNextMail } = await startAfterFirstMail();
    await employee.editEntry(entry, { end: '14:00' });
    await previewNextMail();

    await pressControl('Import');

    expect(screen.getByText('0 added, 1 already present')).toBeOnTheScreen();
    expect(screen.getByText('1 corrected')).toBeOnTheScreen();
  });

  test('says that an invoiced order was reopened', async () => {
    const { office, employee, orderId, previewNextMail } = await startAfterFirstMail();
    unwrap(await office.dispatch(markInvoiced(orderId)));
    await employee.addEntry(orderId, { date: '2027-01-11' });
    await previewNextMail();

    await pressControl('Import');

    expect(
      screen.getByText('WO-0001 was reopened, because there is something new to invoice.'),
    ).toBeOnTheScreen();
  });

  test('says that a reopened order is done again when its sender has finished', async () => {
    const { office, employee, orderId, previewNextMail } = await startAfterFirstMail();
    unwrap(await office.dispatch(markInvoiced(orderId)));
    await employee.addEntry(orderId, { date: '2027-01-11' });
    unwrap(await employee.dispatch(markDone(orderId)));
    await previewNextMail();

    await pressControl('Import');

    expect(screen.getByText(/After reopening, the order was marked done again/)).toBeOnTheScreen();
  });

  test('leads to Order detail', async () => {
    await (await startAfterFirstMail()).previewNextMail();
    await pressControl('Import');

    await pressControl('Done');

    expect(screen.getByRole('heading', { name: 'WO-0001' })).toBeOnTheScreen();
  });
});

test('imports the sample order and then its times, 11:15 h in total', async () => {
  const app = await openAppAtScan(await startOfficePhone());
  await app.chooseFiles(toFile(readSample('order')));
  await pressControl('Import');
  await pressControl('Back');
  await app.openScan();

  await app.chooseFiles(toFile(readSample('times')));
  await pressControl('Import');

  expect(app.getOrder(SAMPLE_ORDER_ID).summary.recordedMinutes).toBe(11 * 60 + 15);
});

describe('a file of 3,000 entries', () => {
  async function previewLargeFile() {
    const office = await startOfficePhone();
    await office.importText(readSample('order'));
    const durationEntry = JSON.parse(readSample('times')).entries[2];
    const entries = Array.from({ length: 3_000 }, (_, index) => ({
      ...durationEntry,
      id: crypto.randomUUID(),
      start: `${2020 + (index % 6)}-01-14T12:00:00+01:00`,
    }));
    const app = await openAppAtScan(office);
    await app.chooseFiles(toFile(editSample('times', { file: { entries } })));
    return app;
  }

  test('mounts 20 rows', async () => {
    await previewLargeFile();

    expect(screen.getAllByText('0:45')).toHaveLength(20);
  });

  test('mounts 20 more rows on Show more', async () => {
    await previewLargeFile();

    await pressControl(/^Show more/);

    expect(screen.getAllByText('0:45')).toHaveLength(40);
  });
});
