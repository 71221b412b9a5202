import type { OrderStatus } from '../types/order';

export const ORDER_STATUSES: readonly OrderStatus[] = [
  'draft',
  'handed_out',
  'received',
  'in_progress',
  'done',
  'invoiced',
  'archived',
];
