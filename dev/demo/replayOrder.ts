import { addDays } from '../../src/domain/time/calendar';
import { buildOrderPayload, buildTimesFilePayload } from '../../src/domain/transfer/buildPayload';
import { addEntry } from '../../src/store/entries/entryThunks';
import {
  archiveOrder,
  createOrder,
  markDone,
  markHandedOut,
  markInvoiced,
} from '../../src/store/orders/orderThunks';
import { markSent } from '../../src/store/transfer/transferThunks';
import type { OrderStatus } from '../../src/types/order';
import type { DemoPhone } from './createDemoPhone';
import type { DemoTimeline } from './createDemoTimeline';
import type { DemoEntry, DemoOrder } from './DemoOrder';

const FINISHED_STATUSES: OrderStatus[] = ['done', 'invoiced', 'archived'];

export interface DemoBusiness {
  timeline: DemoTimeline;
  office: DemoPhone;
  employees: DemoPhone[];
  createId(): string;
}

type OperationEntry = DemoEntry & { operationId: string };

async function recordEntries(
  { timeline }: DemoBusiness,
  employee: DemoPhone,
  orderId: string,
  entries: OperationEntry[],
): Promise<void> {
  for (const entry of entries) {
    timeline.setTime(entry.workdaysAgo, entry.end);
    await employee.runAction(
      addEntry(orderId, {
        mode: 'interval',
        operationId: entry.operationId,
        employeeName: employee.getProfile().displayName,
        date: timeline.getWorkday(entry.workdaysAgo),
        start: entry.start,
        end: entry.end,
        endsNextDay: false,
        breakMin: String(entry.breakMin ?? 0),
        manualMinutes: '',
        note: entry.note ?? '',
        materials: entry.materials ?? [],
      }),
    );
  }
}

async function sendTimes({ office }: DemoBusiness, employee: DemoPhone, orderId: string) {
  const payload = buildTimesFilePayload(employee.getOrder(orderId), employee.getProfile());
  await office.importPayload(payload);
  await employee.runAction(markSent([payload]));
}

/** Does on every phone what its user would have done to bring `demoOrder` to its status. */
export async function replayOrder(business: DemoBusiness, demoOrder: DemoOrder): Promise<void> {
  const { timeline, office } = business;
  const { status, dueInDays, assigneeName } = demoOrder;
  const operations = demoOrder.operations.map(operation => ({
    id: business.createId(),
    description: '',
    entries: [],
    ...operation,
  }));
  const entries = operations
    .flatMap(({ id, entries: ownEntries }) =>
      ownEntries.map(entry => ({ ...entry, operationId: id })),
    )
    .filter(({ workdaysAgo, end }) => timeline.isPast(workdaysAgo, end));

  timeline.setTime(Math.max(0, ...entries.map(({ workdaysAgo }) => workdaysAgo)) + 1, '16:00');
  const dueDate = dueInDays === null ? null : addDays(timeline.today, dueInDays);
  const orderId = await office.runAction(
    createOrder({ customerPhone: '', notes: '', ...demoOrder, dueDate, operations }),
  );
  if (status === 'draft') {
    return;
  }
  await office.runAction(markHandedOut(orderId));
  const orderPayload = buildOrderPayload(office.getOrder(orderId).order, office.getProfile());

  for (const employee of business.employees) {
    const { displayName } = employee.getProfile();
    const ownEntries = entries.filter(
      entry => (entry.employeeName ?? assigneeName) === displayName,
    );
    const sentEntries = ownEntries.filter(({ isUnsent }) => !isUnsent);
    const unsentEntries = ownEntries.filter(({ isUnsent }) => isUnsent);
    if (displayName === assigneeName || ownEntries.length > 0) {
      await employee.importPayload(orderPayload);
    }
    if (sentEntries.length > 0) {
      await recordEntries(business, employee, orderId, sentEntries);
      if (FINISHED_STATUSES.includes(status)) {
        await employee.runAction(markDone(orderId));
      }
      await sendTimes(business, employee, orderId);
    }
    await recordEntries(business, employee, orderId, unsentEntries);
  }

  if (status === 'invoiced' || status === 'archived') {
    timeline.setTime(Math.min(...entries.map(({ workdaysAgo }) => workdaysAgo)), '17:00');
    await office.runAction(markInvoiced(orderId));
  }
  if (status === 'archived') {
    await office.runAction(archiveOrder(orderId));
  }
}
