import { compareSignatures, createOrderAggregate } from '../domain/orders/orderAggregate';
import { compareOrders } from '../domain/orders/orderSorting';
import { createRecoveredOrder } from '../domain/orders/recoveredOrder';
import { parseJson } from '../domain/validation/parseJson';
import type { AppData, DamagedRecord } from '../types/appData';
import type { OrderAggregate, WorkOrder } from '../types/order';
import type { Signature } from '../types/signature';
import type { TimeEntry } from '../types/timeEntry';
import type { RunningTimer } from '../types/timer';
import type { EncodedRecord } from './encodeRecords';
import { isEntryRowList, toEntry } from './entryRows';
import { PROFILE_KEY, REMINDERS_KEY, TIMER_KEY } from './recordKeys';
import { isOrder, isProfile, isReminderList, isSignature, isTimer } from './recordShapes';

interface OrderParts {
  order: WorkOrder | null;
  entries: TimeEntry[];
  signatures: Signature[];
}

export interface DecodedRecords {
  data: AppData;
  /** The damaged records that still occupy their own key. */
  damagedTextsByKey: Map<string, string>;
}

function assembleOrder(id: string, parts: OrderParts, timer: RunningTimer | null): OrderAggregate {
  const { entries, signatures } = parts;
  const order =
    parts.order ??
    createRecoveredOrder(
      id,
      [...entries, ...(timer?.orderId === id ? [timer] : [])].map(item => item.operationId),
    );
  return createOrderAggregate({ order, entries, signatures: signatures.sort(compareSignatures) });
}

/** `records` must be sorted by key, which puts the months of an order's entries in order. */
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
    const parts = partsByOrderId.get(orderId) ?? { order: null, entries: [], signatures: [] };
    partsByOrderId.set(orderId, parts);
    return parts;
  }

  records.forEach(([key, text]) => {
    const [type, id = ''] = key.split('/', 2);
    if (type === 'damaged') {
      damagedRecords.push({ key: key.slice(`${type}/${id}/`.length), text });
      return;
    }
    const value = parseJson(text);
    if (type === 'entries' && isEntryRowList(value)) {
      const { entries } = getOrderParts(id);
      value.forEach(row => entries.push(toEntry(row, id)));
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
