import type { OrderAggregate, OrderStatus, WorkOrder } from '../../types/order';
import type { Role } from '../../types/profile';
import { canMarkInvoiced, canUndoInvoicing } from './invoicing';
import { canMarkDone, canRecordTime } from './orderStatus';

/** In the order of the menu. */
const ORDER_ACTIONS = [
  'edit',
  'handOut',
  'addEntry',
  'sendTimes',
  'markDone',
  'markInvoiced',
  'sign',
  'jobSheet',
  'showHours',
  'remind',
  'duplicate',
  'undoInvoicing',
  'archive',
  'unarchive',
  'delete',
] as const;

export type OrderAction = (typeof ORDER_ACTIONS)[number];

/** Candidates for the footer. The last one that is available is the primary action. */
const FOOTER_CANDIDATES: Record<Role, Record<OrderStatus, readonly OrderAction[]>> = {
  office: {
    draft: ['edit', 'handOut'],
    handed_out: ['edit', 'handOut'],
    received: ['markDone', 'addEntry'],
    in_progress: ['markDone', 'markInvoiced'],
    done: ['markInvoiced'],
    invoiced: ['archive'],
    archived: ['unarchive'],
  },
  employee: {
    draft: ['markDone', 'addEntry'],
    handed_out: ['markDone', 'addEntry'],
    received: ['markDone', 'addEntry'],
    in_progress: ['markDone', 'sendTimes'],
    done: ['sendTimes'],
    invoiced: ['archive'],
    archived: ['unarchive'],
  },
};

/** True when another device waits for this order's hours, so that "not sent" has a meaning. */
export function requiresSending(order: WorkOrder, role: Role): boolean {
  return role === 'employee' || order.originDeviceId === null;
}

/** True when this device invoices the order's hours, so that "not invoiced" has a meaning. */
export function requiresInvoicing(order: WorkOrder, role: Role): boolean {
  return role === 'office' || order.originDeviceId !== null;
}

function hasTimesToSend({ order, summary }: OrderAggregate): boolean {
  return (
    summary.unsentChangeCount > 0 ||
    order.completion !== null ||
    order.entryDeletions.some(deletion => deletion.isOwnEntry) ||
    summary.hasOwnEntries
  );
}

function getAvailability(aggregate: OrderAggregate, role: Role): Record<OrderAction, boolean> {
  const { order, entries } = aggregate;
  const isOffice = role === 'office';
  const isArchived = order.status === 'archived';
  return {
    edit: isOffice && !isArchived,
    handOut: isOffice && canRecordTime(order),
    addEntry: canRecordTime(order),
    sendTimes: hasTimesToSend(aggregate),
    markDone: canMarkDone(order),
    markInvoiced: isOffice && canMarkInvoiced(order),
    sign: entries.length > 0 && !isArchived,
    jobSheet: true,
    showHours: entries.length > 0,
    remind: !isArchived,
    duplicate: isOffice,
    undoInvoicing: isOffice && canUndoInvoicing(order),
    archive: !isArchived,
    unarchive: isArchived,
    delete: true,
  };
}

/** Divides the actions that `role` can take on the order between the footer and the menu. */
export function listOrderActions(aggregate: OrderAggregate, role: Role, maxFooterCount = 2) {
  const availability = getAvailability(aggregate, role);
  const footerActions = FOOTER_CANDIDATES[role][aggregate.order.status]
    .filter(action => availability[action])
    .slice(-maxFooterCount);
  const menuActions = ORDER_ACTIONS.filter(
    action => availability[action] && !footerActions.includes(action),
  );
  return { footerActions, menuActions };
}
