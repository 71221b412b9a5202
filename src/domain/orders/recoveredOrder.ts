import type { WorkOrder } from '../../types/order';
import { toUtcTimestamp } from '../time/timestamps';
import { assignPositions } from './operations';
import { INITIAL_ORDER_HISTORY } from './saveOrder';

export const UNKNOWN_TEXT = '?';

/**
 * Stands in for an order whose stored value is damaged, so that its entries stay visible and
 * counted. Editing the order, or importing its file again, restores the text.
 */
export function createRecoveredOrder(id: string, operationIds: readonly string[]): WorkOrder {
  const operations = [...new Set(operationIds)].map(operationId => ({
    id: operationId,
    name: UNKNOWN_TEXT,
    description: '',
    plannedHours: null,
  }));
  return {
    id,
    number: UNKNOWN_TEXT,
    status: 'in_progress',
    title: UNKNOWN_TEXT,
    customerName: UNKNOWN_TEXT,
    customerPhone: '',
    siteAddress: '',
    dueDate: null,
    notes: '',
    assigneeName: '',
    operations: assignPositions(operations),
    originDeviceId: null,
    businessName: '',
    businessContact: '',
    createdAt: toUtcTimestamp(0),
    updatedAt: toUtcTimestamp(0),
    ...INITIAL_ORDER_HISTORY,
  };
}
