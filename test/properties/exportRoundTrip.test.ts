import fc from 'fast-check';
import type { EntryFormValues } from '../../src/domain/entries/entryForm';
import * as orderThunks from '../../src/store/orders/orderThunks';
import { updateSettings } from '../../src/store/profile/profileThunks';
import { startTimer, stopTimer } from '../../src/store/timer/timerThunks';
import { exportText, tryRestoreText } from '../factories/exportFiles';
import { addReminder } from '../factories/reminders';
import { trySignOrder } from '../factories/signatures';
import { startPhone, startPhonesWithOrder, type TestPhone } from '../factories/testPhone';
import { unwrap } from '../factories/unwrap';

type Phones = Awaited<ReturnType<typeof startPhonesWithOrder>>;

/** A refused action changes nothing, so every sequence leaves data that the app can really hold. */
type Action = (phones: Phones) => Promise<unknown>;

const STATUS_THUNK_NAMES = [
  'markDone',
  'markInvoiced',
  'undoInvoicing',
  'archiveOrder',
  'unarchiveOrder',
] as const;

const role = fc.constantFrom('office', 'employee', 'employee');
const anyText = fc.string({ unit: 'binary', maxLength: 12 });
const time = fc.constantFrom('00:00', '02:30', '08:00', '09:07', '16:45', '23:59');

const material = fc.record({
  name: fc.constantFrom('Grout', 'grout', '=Tile "A"'),
  quantity: fc.constantFrom(0.001, 2.5, 999_999),
  unit: fc.constantFrom('', 'kg'),
});

const entryValues: fc.Arbitrary<Partial<EntryFormValues>> = fc.record({
  mode: fc.constantFrom('interval', 'duration'),
  date: fc.constantFrom('2026-12-31', '2027-01-12', '2027-03-28', '2027-10-31', '2028-02-29'),
  start: time,
  end: time,
  endsNextDay: fc.boolean(),
  breakMin: fc.constantFrom('0', '30'),
  manualMinutes: fc.constantFrom('0:01', '1,5', '24:00'),
  note: anyText,
  materials: fc.array(material, { maxLength: 3 }),
});

function findEntry(phone: TestPhone, orderId: string, index: number) {
  const { entries } = phone.getOrder(orderId);
  return entries[index % entries.length];
}

async function transferTimes({ office, employee, orderId }: Phones) {
  await office.importText(await employee.sendTimes(orderId));
}

const action = fc.oneof<fc.Arbitrary<Action>[]>(
  fc.tuple(role, entryValues).map(
    ([name, values]) =>
      phones =>
        phones[name].tryAddEntry(phones.orderId, values),
  ),
  fc.tuple(role, fc.nat(), entryValues).map(([name, index, values]) => async phones => {
    const entry = findEntry(phones[name], phones.orderId, index);
    return entry && phones[name].tryEditEntry(entry, values);
  }),
  fc.nat().map(index => async ({ employee, orderId }) => {
    const entry = findEntry(employee, orderId, index);
    return entry && employee.deleteEntry(entry);
  }),
  fc.tuple(role, fc.integer({ min: 1, max: 300 })).map(([name, minutes]) => async phones => {
    const { orderId, [name]: phone } = phones;
    await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) }));
    phone.services.clock.advanceMinutes(minutes);
    await phone.dispatch(stopTimer());
  }),
  fc.constantFrom(...STATUS_THUNK_NAMES).map(
    name =>
      ({ office, orderId }) =>
        office.dispatch(orderThunks[name](orderId)),
  ),
  fc.tuple(role, fc.constantFrom(0, 5, 15), anyText).map(
    ([name, roundingMin, businessName]) =>
      phones =>
        phones[name].dispatch(updateSettings({ roundingMin, businessName })),
  ),
  anyText.map(
    text =>
      ({ office }) =>
        office.createOrder({ notes: text, siteAddress: text }),
  ),
  role.map(name => phones => trySignOrder(phones[name], phones.orderId)),
  role.map(
    name => phones => addReminder(phones[name], { repeat: 'daily', orderId: phones.orderId }),
  ),
  fc.constant(({ employee, orderId }) => employee.dispatch(orderThunks.markDone(orderId))),
  fc.constant(transferTimes),
  fc.constant(async phones => {
    await transferTimes(phones);
    await phones.office.dispatch(orderThunks.markInvoiced(phones.orderId));
  }),
);

async function runActions(actions: readonly Action[]): Promise<Phones> {
  const phones = await startPhonesWithOrder();
  for (const runAction of [...actions, transferTimes]) {
    await runAction(phones);
  }
  return phones;
}

test.each(['office', 'employee'] as const)(
  'a restore on a fresh install gives back exactly what the %s exported, also after a restart',
  name =>
    fc.assert(
      fc.asyncProperty(fc.array(action, { maxLength: 40, size: 'max' }), async actions => {
        const source = (await runActions(actions))[name];
        const target = await startPhone();

        unwrap(await tryRestoreText(target, await exportText(source)));

        const expectedData = { ...source.getData(), timer: null };
        expect(target.getData()).toEqual(expectedData);
        expect((await startPhone(target.services)).getData()).toEqual(expectedData);
      }),
      { seed: 20270113, numRuns: 100 },
    ),
);
