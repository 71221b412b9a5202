import { compareSignatures, createOrderAggregate } from '../domain/orders/orderAggregate';
import { compareOrders } from '../domain/orders/orderSorting';
import { createRecoveredOrder } from '../domain/orders/recoveredOrder';
import { parseJson } from '../domain/validation/parseJson';
import type { AppData, DamagedRecord } from '../types/appData';
import type { OrderAggregate, WorkOrder } from '../types/order';
import type { Signature } from '../types/signature';
import type { TimeEntry } from '../types/timeEntry';
import type { RunningTimer } from '../types/timer';
import { compareStrings } from '../utils/collections';
import type { EncodedRecord } from './encodeRecords';
import { toEntries } from './entryRows';
import { PROFILE_KEY, REMINDERS_KEY, TIMER_KEY } from './recordKeys';
import { isOrder, isProfile, isReminderList, isSignature, isTimer } from './recordShapes';

interface OrderParts {
  order: WorkOrder | null;
  /** The entries of each stored month, in any order of months. */
  months: { key: string; entries: TimeEntry[] }[];
  signatures: Signature[];
}

export interface DecodedRecords {
  data: AppData;
  /** The damaged records that still occupy their own key. */
  damagedTextsByKey: Map<string, string>;
}

function assembleOrder(id: string, parts: OrderParts, timer: RunningTimer | null): OrderAggregate {
  const { months, signatures } = parts;
  const entries = months
    .sort((left, right) => compareStrings(left.key, right.key))
    .reduce<TimeEntry[]>((earlier, month) => earlier.concat(month.entries), []);
  const order =
    parts.order ??
    createRecoveredOrder(
      id,
      [...entries, ...(timer?.orderId === id ? [timer] : [])].map(item => item.operationId),
    );
  return createOrderAggregate({ order, entries, signatures: signatures.sort(compareSignatures) });
}

export function decodeRecords(records: readonly EncodedRecord[]): DecodedRecords {
  const singletons: Pick<AppData, 'profile' | 'timer' | 'reminders'> = {
    profile: null,
    timer: null,
    reminders: [],
  };
  const partsByOrderId = new Map<string, OrderParts>();
  const damagedRecords: DamagedRecord[] = [];
  const damagedTextsByKey = new Map<string, string>();

  function getOrderParts(orderId: string): OrderParts {
    const parts = partsByOrderId.get(orderId) ?? { order: null, months: [], signatures: [] };
    partsByOrderId.set(orderId, parts);
    return parts;
  }

  records.forEach(([key, text]) => {
    const keyParts = key.split('/', 2);
    const type = keyParts[0];
    const id = keyParts[1] ?? '';
    if (type === 'damaged') {
      damagedRecords.push({ key: key.slice(`${type}/${id}/`.length), text });
      return;
    }
    const value = parseJson(text);
    const entries = type === 'entries' ? toEntries(value, id) : null;
    if (entries) {
      getOrderParts(id).months.push({ key, entries });
    } else if (type === 'order' && isOrder(value)) {
      getOrderParts(id).order = value;
    } else if (type === 'signature' && isSignature(value)) {
      getOrderParts(id).signatures.push(value);
    } else if (type === PROFILE_KEY && isProfile(value)) {
      singletons.profile = value;
    } else if (type === REMINDERS_KEY && isReminderList(value)) {
      singletons.reminders = value;
    } else if (type === TIMER_KEY && isTimer(value)) {
      singletons.timer = value;
      getOrderParts(value.orderId);
    } else {
      damagedRecords.push({ key, text });
      damagedTextsByKey.set(key, text);
    }
  });

  const orders = Array.from(partsByOrderId, ([id, parts]) =>
    assembleOrder(id, parts, singletons.timer),
  ).sort(compareOrders);
  return { data: { ...singletons, orders, damagedRecords }, damagedTextsByKey };
}
