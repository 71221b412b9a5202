import fc from 'fast-check';
import type { EntryFormValues } from '../../../src/domain/entries/entryForm';
import { formatMinutes } from '../../../src/domain/time/durationText';
import { buildTimesCodePayload } from '../../../src/domain/transfer/buildPayload';
import { encodeQrText } from '../../../src/domain/transfer/encodePayload';
import { parseTransferPayload } from '../../../src/domain/transferPayload';
import { markDone, markInvoiced, undoInvoicing } from '../../../src/store/orders/orderThunks';
import { updateSettings } from '../../../src/store/profile/profileThunks';
import * as timerThunks from '../../../src/store/timer/timerThunks';
import { importSources, markSent } from '../../../src/store/transfer/transferThunks';
import type { TimeEntry } from '../../../src/types/timeEntry';
import type { TestPhone } from '../../factories/testPhone';
import { requireValue, unwrap } from '../../factories/unwrap';
import { advanceClocks, type SimulatedPhones } from './simulatedPhones';

interface EventContext extends SimulatedPhones {
  employee: TestPhone;
  orderId: string;
  entry: TimeEntry | undefined;
  /** Selects among whatever exists when the event occurs. */
  index: number;
  values: Partial<EntryFormValues>;
}

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

async function showCode({ employee, orderId, messages }: EventContext) {
  const payload = buildTimesCodePayload(employee.getOrder(orderId), employee.getProfile(), {
    includesSent: false,
  });
  const text = encodeQrText(payload);
  if (text !== null) {
    messages.push(text);
    unwrap(await employee.dispatch(markSent([payload])));
  }
}

export async function importMessages(office: TestPhone, texts: readonly string[]) {
  const sources = texts.map(text => ({ fileName: null, payload: parseTransferPayload(text) }));
  const report = unwrap(await office.dispatch(importSources(sources)));
  report.items.forEach(({ result }) => unwrap(result));
}

/** The app may refuse any of these, as it would refuse a user, except an import. */
const EVENT_HANDLERS = {
  record: ({ employee, orderId, values }) => employee.tryAddEntry(orderId, values),
  edit: ({ employee, entry, values }) => entry && employee.tryEditEntry(entry, values),
  delete: ({ employee, entry }) => entry && employee.deleteEntry(entry),
  startTimer: ({ employee, orderId }) =>
    employee.dispatch(
      timerThunks.startTimer({ orderId, operationId: employee.getOperationId(orderId) }),
    ),
  pauseTimer: ({ employee }) => employee.dispatch(timerThunks.pauseTimer()),
  resumeTimer: ({ employee }) => employee.dispatch(timerThunks.resumeTimer()),
  stopTimer: ({ employee }) => employee.dispatch(timerThunks.stopTimer()),
  changeRounding: ({ employee, index }) =>
    employee.dispatch(updateSettings({ roundingMin: pickItem([0, 5, 15] as const, index) })),
  markDone: ({ employee, orderId }) => employee.dispatch(markDone(orderId)),
  sendMail: async ({ employee, orderId, messages }) =>
    messages.push(await employee.sendTimes(orderId)),
  showCode,
  deliverMail: async ({ office, employee, orderId, messages }) => {
    messages.push(await employee.sendTimes(orderId));
    await importMessages(office, messages.slice(-1));
  },
  importEarlierMessages: ({ office, messages, index }) =>
    importMessages(
      office,
      [index, Math.floor(index / 10)].flatMap(value => pickItem(messages, value) ?? []),
    ),
  handOutAgain: async ({ office, employee, orderId }) =>
    employee.importText(await office.handOut(orderId)),
  invoice: ({ office, orderId }) => office.dispatch(markInvoiced(orderId)),
  undoInvoicing: ({ office, orderId }) => office.dispatch(undoInvoicing(orderId)),
} satisfies Record<string, (context: EventContext) => unknown>;

type EventType = keyof typeof EVENT_HANDLERS;

/** A correction of an invoiced entry takes these events in sequence, so they are more frequent. */
const FREQUENT_EVENT_TYPES: EventType[] = ['record', 'edit', 'deliverMail', 'invoice'];

const timeArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 60, max: max * 60 }).map(value => formatMinutes(value).padStart(5, '0'));

const commonValueArbitraries = {
  date: fc.constantFrom('2027-03-26', '2027-03-27', '2027-03-28', '2027-03-31', '2027-04-01'),
  materials: fc.array(
    fc.record({
      name: fc.constantFrom('Grout', 'grout', 'Dübel'),
      quantity: fc.constantFrom(0.1, 0.2, 1.125, 3),
      unit: fc.constantFrom('kg', ''),
    }),
    { maxLength: 2 },
  ),
};

const valuesArbitrary: fc.Arbitrary<Partial<EntryFormValues>> = fc.oneof(
  fc.record({
    ...commonValueArbitraries,
    mode: fc.constant('interval'),
    start: timeArbitrary(0, 14),
    end: timeArbitrary(10, 23),
    endsNextDay: fc.constantFrom(false, false, false, true),
    breakMin: fc.constantFrom('0', '7', '30'),
  }),
  fc.record({
    ...commonValueArbitraries,
    mode: fc.constant('duration'),
    manualMinutes: timeArbitrary(0, 24),
  }),
);

export const eventArbitrary = fc.record({
  type: fc.oneof(
    fc.constantFrom(...FREQUENT_EVENT_TYPES),
    fc.constantFrom(...(Object.keys(EVENT_HANDLERS) as EventType[])),
  ),
  employeeIndex: fc.constantFrom(0, 0, 0, 1, 1, 2),
  orderIndex: fc.constantFrom(0, 0, 0, 1),
  index: fc.nat(99),
  values: valuesArbitrary,
  /** A negative value sets the clocks back. */
  elapsedMinutes: fc.integer({ min: -10, max: 60 }),
});

export type SimulationEvent = typeof eventArbitrary extends fc.Arbitrary<infer Type> ? Type : never;

export async function applyEvent(phones: SimulatedPhones, event: SimulationEvent): Promise<void> {
  const { type, index, values } = event;
  const employee = requireValue(phones.employees[event.employeeIndex]);
  const orderId = requireValue(phones.orderIds[event.orderIndex]);
  const entry = pickItem(employee.getOrder(orderId).entries, index);
  advanceClocks(phones, event.elapsedMinutes);
  await EVENT_HANDLERS[type]({ ...phones, employee, orderId, entry, index, values });
}
