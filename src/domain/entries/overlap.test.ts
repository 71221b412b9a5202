import { editSample, readSample, SAMPLE_ORDER_ID } from '../../../test/factories/samples';
import { startOfficePhone, startPhonesWithOrder } from '../../../test/factories/testPhone';
import { startTimer } from '../../store/timer/timerThunks';
import { findOverlappingEntryIds } from './overlap';

async function startWithMorningEntry() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const values = { employeeName: 'Jörg', start: '09:00', end: '13:00' };
  const entry = await office.addEntry(orderId, values);
  return { office, employee, orderId, entry };
}

test.each([
  { name: 'starts when it ends', values: { employeeName: 'Jörg', start: '13:00', end: '17:00' } },
  { name: 'is another employee’s', values: { employeeName: 'Sam', start: '12:59', end: '17:00' } },
  { name: 'has only a duration', values: { employeeName: 'Jörg', manualMinutes: '2' } },
])('saves an entry beside another when it $name', async ({ values }) => {
  const { office, orderId } = await startWithMorningEntry();
  expect((await office.tryAddEntry(orderId, values)).ok).toBe(true);
});

test.each([
  { name: 'by one minute', values: { start: '12:59', end: '17:00' } },
  { name: 'under another spelling of the name', values: { employeeName: ' jo\u0308rg ' } },
  {
    name: 'from the day before',
    values: { date: '2027-01-11', start: '22:00', end: '09:30', endsNextDay: true },
  },
])('refuses an entry that overlaps $name', async ({ values }) => {
  const { office, orderId } = await startWithMorningEntry();
  expect(await office.tryAddEntry(orderId, { employeeName: 'Jörg', ...values })).toMatchObject({
    error: { code: 'entryOverlaps' },
  });
});

test('names the other entry when it belongs to another order', async () => {
  const { office } = await startWithMorningEntry();
  const otherOrderId = await office.createOrder();
  expect(await office.tryAddEntry(otherOrderId, { employeeName: 'Jörg' })).toMatchObject({
    error: {
      params: { operation: 'Tiling', start: '09:00', end: '13:00', orderNumber: 'WO-0001' },
    },
  });
});

test('ignores rounding when one entry follows another', async () => {
  const { employee, orderId } = await startPhonesWithOrder({ roundingMin: 15 });
  await employee.addEntry(orderId, { start: '08:00', end: '09:07' });
  await employee.addEntry(orderId, { start: '09:07', end: '10:00' });
  expect(employee.getOrder(orderId).entries.map(entry => entry.durationMin)).toEqual([75, 60]);
});

test('refuses an entry that overlaps the running timer', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.dispatch(startTimer({ orderId, operationId: employee.getOperationId(orderId) }));
  employee.services.clock.advanceMinutes(60);
  const values = { date: '2027-01-13', start: '07:00', end: '08:30' };
  expect(await employee.tryAddEntry(orderId, values)).toMatchObject({
    error: { code: 'entryOverlapsTimer' },
  });
});

async function startWithImportedOverlap() {
  const { office, employee, orderId, entry } = await startWithMorningEntry();
  const imported = await employee.addEntry(orderId, { employeeName: 'jörg' });
  await employee.addEntry(orderId, { employeeName: 'jörg', start: '13:00', end: '15:00' });
  await office.importText(await employee.sendTimes(orderId));
  return { office, orderId, entry, imported };
}

test('flags both entries when an import makes them overlap', async () => {
  const { office, orderId, entry, imported } = await startWithImportedOverlap();
  expect(
    findOverlappingEntryIds(office.getData().orders, office.getOrder(orderId).entries),
  ).toEqual(new Set([imported.id, entry.id]));
});

test('saves a note on an entry that an import made overlap', async () => {
  const { office, entry } = await startWithImportedOverlap();
  expect((await office.tryEditEntry(entry, { note: 'Checked' })).ok).toBe(true);
});

test.each([
  { name: 'a break of several days', times: { breakMin: 14_400 } },
  { name: 'a typed duration', times: { manualMinutes: 60 } },
])('refuses an entry within an imported span of ten days with $name', async ({ times }) => {
  const office = await startOfficePhone();
  const firstEntry = { ...times, start: '2026-12-01T08:00+01:00', end: '2026-12-11T09:00+01:00' };
  await office.importText(readSample('order'));
  await office.importText(editSample('times', { firstEntry }));
  const values = { employeeName: 'Alex', date: '2026-12-10' };
  expect(await office.tryAddEntry(SAMPLE_ORDER_ID, values)).toMatchObject({
    error: { code: 'entryOverlaps' },
  });
});
