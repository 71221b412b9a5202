import type { WorkOrder } from '../../types/order';
import type { OrderFormValues } from './orderSchemas';

export const EMPTY_ORDER_FORM_VALUES: OrderFormValues = {
  title: '',
  customerName: '',
  customerPhone: '',
  siteAddress: '',
  dueDate: null,
  notes: '',
  assigneeName: '',
  operations: [],
};

export function toOrderFormValues(order: WorkOrder): OrderFormValues {
  const { title, customerName, customerPhone, siteAddress, dueDate, notes, assigneeName } = order;
  const details = { title, customerName, customerPhone, siteAddress, dueDate, notes, assigneeName };
  return { ...details, operations: [...order.operations] };
}

/** An operation belongs to one order, so the copies get new ids. The due date is not copied. */
export function toDuplicateFormValues(order: WorkOrder, createId: () => string): OrderFormValues {
  return {
    ...toOrderFormValues(order),
    dueDate: null,
    operations: order.operations.map(operation => ({ ...operation, id: createId() })),
  };
}
