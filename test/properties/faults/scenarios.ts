import { generateData } from '../../../benchmark/data/generateData';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { seedStorage } from '../../../dev/seedStorage';
import { toOrderFormValues } from '../../../src/domain/orders/orderForm';
import { parseTransferPayload } from '../../../src/domain/transferPayload';
import { deleteAllData } from '../../../src/store/dataExport/deleteAllData';
import { exportAllData } from '../../../src/store/dataExport/exportAllData';
import { deleteEntry } from '../../../src/store/entries/entryThunks';
import * as orders from '../../../src/store/orders/orderThunks';
import { createProfile, updateSettings } from '../../../src/store/profile/profileThunks';
import * as reminders from '../../../src/store/reminders/reminderThunks';
import { removeSignature } from '../../../src/store/signatures/signatureThunks';
import type { AppThunk } from '../../../src/store/storeTypes';
import * as timers from '../../../src/store/timer/timerThunks';
import { importSources } from '../../../src/store/transfer/transferThunks';
import { startOfficeWithAllRecords } from '../../factories/allRecords';
import { exportText, tryRestoreText } from '../../factories/exportFiles';
import { buildEntryFormValues, buildOrderFormValues } from '../../factories/formValues';
import { buildReminderFormValues } from '../../factories/reminders';
import { signOrder, trySignOrder } from '../../factories/signatures';
import { startEmployeePhone, startPhone, type TestPhone } from '../../factories/testPhone';
import { requireValue, unwrap } from '../../factories/unwrap';
import type { Action } from './injectFault';

/** An office with every kind of record, and the ids that an action needs. */
export async function createFixture() {
  const office = await startOfficeWithAllRecords();
  const orderId = requireValue(office.getData().orders[0]).order.id;
  const entry = await office.addEntry(orderId, { date: '2026-12-30' });
  const target = { orderId, operationId: entry.operationId };
  return { office, orderId, entry, target, reminder: requireValue(office.getData().reminders[0]) };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Prepares `fixture.office`, and returns the action whose storage calls fail. */
export type Scenario = (fixture: Fixture) => Action | Promise<Action>;

function toAction(thunk: AppThunk<Promise<unknown>>): Action {
  return phone => phone.dispatch(thunk);
}

/** Dispatches all but the last thunk, each ten minutes before the next. The last is the action. */
async function prepareAction(office: TestPhone, ...thunks: AppThunk<Promise<unknown>>[]) {
  for (const thunk of thunks.slice(0, -1)) {
    expect(await office.dispatch(thunk)).toMatchObject({ ok: true });
    office.services.clock.advanceMinutes(10);
  }
  return toAction(requireValue(thunks.at(-1)));
}

/** Has more records than one storage call can hold. */
async function createLargeExport(seed: number): Promise<string> {
  const services = createFakeServices();
  const data = generateData({ seed, entryCount: 4_600, today: '2027-01-13', role: 'office' });
  const shortOrders = data.orders.map(order => ({ ...order, entries: order.entries.slice(0, 1) }));
  await seedStorage(services, { ...data, orders: shortOrders });
  return exportText(await startPhone(services));
}

async function storeLargeData(office: TestPhone) {
  unwrap(await tryRestoreText(office, await createLargeExport(1)));
}

async function createImportAction({ office, orderId }: Fixture): Promise<Action> {
  const employee = await startEmployeePhone({ displayName: 'Sam' });
  const texts = [];
  for (const id of [orderId, await office.createOrder()]) {
    await employee.importText(await office.handOut(id));
    await employee.addEntry(id, { manualMinutes: '1:00', date: '2026-11-30' });
    await employee.addEntry(id, { manualMinutes: '2:00' });
    await signOrder(employee, id);
    texts.push(await employee.sendTimes(id));
  }
  texts.push(await employee.handOut(await employee.createOrder()));
  const sources = texts.map(text => ({ fileName: null, payload: parseTransferPayload(text) }));
  return toAction(importSources(sources));
}

const { startTimer, pauseTimer, resumeTimer, stopTimer, saveReviewedTimer, discardTimer } = timers;

export const SCENARIOS: Record<string, Scenario> = {
  'finishing Welcome': ({ office }) =>
    prepareAction(office, deleteAllData(), createProfile({ role: 'office', displayName: 'Kim' })),
  'changing a setting': () => toAction(updateSettings({ roundingMin: 5 })),
  'creating an order': () => toAction(orders.createOrder(buildOrderFormValues())),
  'editing an order': ({ office, orderId }) => {
    const values = toOrderFormValues(office.getOrder(orderId).order);
    return toAction(orders.updateOrder(orderId, { ...values, title: 'Kitchen' }));
  },
  'handing out': async ({ office }) => toAction(orders.markHandedOut(await office.createOrder())),
  'marking done': ({ orderId }) => toAction(orders.markDone(orderId)),
  'marking invoiced': ({ orderId }) => toAction(orders.markInvoiced(orderId)),
  'undoing invoicing': ({ orderId }) => toAction(orders.undoInvoicing(orderId)),
  archiving: ({ orderId }) => toAction(orders.archiveOrder(orderId)),
  unarchiving: ({ office, orderId }) =>
    prepareAction(office, orders.archiveOrder(orderId), orders.unarchiveOrder(orderId)),
  'deleting an order': ({ orderId }) => toAction(orders.deleteOrder(orderId)),
  'adding an entry': fixture => phone => phone.tryAddEntry(fixture.orderId),
  'moving an entry to another month': fixture => phone =>
    phone.tryEditEntry(fixture.entry, { date: '2027-01-05' }),
  'deleting an entry': ({ orderId, entry }) =>
    toAction(deleteEntry({ orderId, entryId: entry.id })),
  'starting the timer': ({ target }) => toAction(startTimer(target)),
  'pausing the timer': ({ office, target }) =>
    prepareAction(office, startTimer(target), pauseTimer()),
  'resuming the timer': ({ office, target }) =>
    prepareAction(office, startTimer(target), pauseTimer(), resumeTimer()),
  'stopping the timer': ({ office, target }) =>
    prepareAction(office, startTimer(target), stopTimer()),
  'switching the timer': ({ office, target }) =>
    prepareAction(office, startTimer(target), stopTimer(target)),
  'saving a reviewed timer': ({ office, target }) => {
    const values = buildEntryFormValues({ operationId: target.operationId, employeeName: 'Dana' });
    return prepareAction(office, startTimer(target), saveReviewedTimer(values));
  },
  'discarding the timer': ({ office, target }) =>
    prepareAction(office, startTimer(target), discardTimer()),
  'marking times sent': fixture => phone => phone.sendTimes(fixture.orderId).catch(() => null),
  'importing several files': createImportAction,
  signing: fixture => phone => trySignOrder(phone, fixture.orderId),
  'removing a signature': async ({ office, orderId }) =>
    toAction(removeSignature({ orderId, signatureId: (await signOrder(office, orderId)).id })),
  'saving a reminder': () => toAction(reminders.saveReminder(buildReminderFormValues())),
  'turning a reminder off': ({ reminder }) =>
    toAction(reminders.setReminderEnabled(reminder.id, false)),
  'deleting a reminder': ({ reminder }) => toAction(reminders.deleteReminder(reminder.id)),
  "undoing a reminder's deletion": ({ office, reminder }) =>
    prepareAction(
      office,
      reminders.deleteReminder(reminder.id),
      reminders.restoreReminder(reminder),
    ),
  exporting: () => toAction(exportAllData()),
  restoring: async ({ office }) => {
    await storeLargeData(office);
    const text = await createLargeExport(2);
    return phone => tryRestoreText(phone, text);
  },
  'deleting all data': async ({ office }) => {
    await storeLargeData(office);
    return toAction(deleteAllData());
  },
};

/** Leaves a start the keys of a deleted order and of an interrupted restore to remove. */
export const startScenario: Scenario = async ({ office, orderId }) => {
  unwrap(await office.dispatch(orders.deleteOrder(orderId)));
  office.services.keyValueStore.failNextWrite(1);
  await tryRestoreText(office, await createLargeExport(1));
  return (_phone, restart) => restart();
};
