import type { OrderAction } from '../../domain/orders/orderActions';
import type { IconName } from '../ui/Icon';

export const ORDER_ACTION_ICONS: Record<OrderAction, IconName> = {
  edit: 'pencil-outline',
  handOut: 'qrcode',
  addEntry: 'plus',
  sendTimes: 'send',
  markDone: 'check',
  markInvoiced: 'receipt-text-check-outline',
  sign: 'draw',
  jobSheet: 'file-document-outline',
  showHours: 'book-clock-outline',
  remind: 'bell-outline',
  duplicate: 'content-copy',
  undoInvoicing: 'undo',
  archive: 'archive-outline',
  unarchive: 'archive-arrow-up-outline',
  delete: 'trash-can-outline',
};
