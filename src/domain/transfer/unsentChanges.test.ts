import { startPhonesWithOrder } from '../../../test/factories/testPhone';
import { markDone } from '../../store/orders/orderThunks';
import { markSent } from '../../store/transfer/transferThunks';
import { buildTimesFilePayload } from './buildPayload';
import { listReportedEntries } from './unsentChanges';

async function startWithTwoSentEntries() {
  const { employee, orderId } = await startPhonesWithOrder();
  const entry = await employee.addEntry(orderId, { date: '2027-01-10' });
  await employee.addEntry(orderId, { date: '2027-01-11' });
  await employee.sendTimes(orderId);
  const getReport = () => listReportedEntries(employee.getOrder(orderId), { includesSent: false });
  const countUnsentChanges = () => employee.getOrder(orderId).summary.unsentChangeCount;
  return { employee, orderId, entry, getReport, countUnsentChanges };
}

test('reports only the new entry when the others were sent', async () => {
  const { employee, orderId, getReport } = await startWithTwoSentEntries();
  const entry = await employee.addEntry(orderId);
  expect(getReport()).toEqual({ entries: [entry], replacesEarlierMails: false });
});

test('replaces earlier mails with all entries after a sent entry is edited', async () => {
  const { employee, entry, getReport } = await startWithTwoSentEntries();
  await employee.editEntry(entry, { end: '11:00' });
  expect(getReport()).toMatchObject({ entries: { length: 2 }, replacesEarlierMails: true });
});

test('replaces earlier mails after a sent entry is deleted', async () => {
  const { employee, entry, getReport } = await startWithTwoSentEntries();
  await employee.deleteEntry(entry);
  expect(getReport()).toMatchObject({ entries: { length: 1 }, replacesEarlierMails: true });
});

test('replaces no mail after an entry is edited that was never sent', async () => {
  const { employee, orderId, getReport } = await startWithTwoSentEntries();
  await employee.editEntry(await employee.addEntry(orderId), { note: 'North wall' });
  expect(getReport().replacesEarlierMails).toBe(false);
});

test('counts Mark done as an unsent change', async () => {
  const { employee, orderId, countUnsentChanges } = await startWithTwoSentEntries();
  await employee.dispatch(markDone(orderId));
  expect(countUnsentChanges()).toBe(1);
});

test('leaves nothing unsent when a deletion and Mark done are sent', async () => {
  const { employee, orderId, entry, countUnsentChanges } = await startWithTwoSentEntries();
  await employee.deleteEntry(entry);
  await employee.dispatch(markDone(orderId));
  await employee.sendTimes(orderId);
  expect(countUnsentChanges()).toBe(0);
});

test('leaves an entry unsent when it was edited after the draft was built', async () => {
  const { employee, orderId, countUnsentChanges } = await startWithTwoSentEntries();
  const entry = await employee.addEntry(orderId);
  const draftPayload = buildTimesFilePayload(employee.getOrder(orderId), employee.getProfile());
  await employee.editEntry(entry, { end: '11:00' });
  await employee.dispatch(markSent([draftPayload]));
  expect(countUnsentChanges()).toBe(1);
});
