import { planMarkInvoiced, planUndoInvoicing } from '../../domain/orders/invoicing';
import {
  planArchiveOrder,
  planDeleteOrder,
  planHandOut,
  planMarkDone,
  planUnarchiveOrder,
} from '../../domain/orders/orderStatus';
import { planCreateOrder, planUpdateOrder } from '../../domain/orders/saveOrder';
import { createWriteThunk } from '../writePath';

export const createOrder = createWriteThunk(planCreateOrder);
export const updateOrder = createWriteThunk(planUpdateOrder);
export const markHandedOut = createWriteThunk(planHandOut);
export const markDone = createWriteThunk(planMarkDone);
export const markInvoiced = createWriteThunk(planMarkInvoiced);
export const undoInvoicing = createWriteThunk(planUndoInvoicing);
export const archiveOrder = createWriteThunk(planArchiveOrder);
export const unarchiveOrder = createWriteThunk(planUnarchiveOrder);
export const deleteOrder = createWriteThunk(planDeleteOrder);
