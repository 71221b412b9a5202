import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sumLastInvoicedMinutes } from '../../domain/orders/invoicing';
import type { OrderAction } from '../../domain/orders/orderActions';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { unarchiveOrder, undoInvoicing } from '../../store/orders/orderThunks';
import type { OrderRecords } from '../../types/order';
import { useTimerControls } from '../timer/useTimerControls';

/** The actions that have a sheet of their own, and that a running timer blocks. */
export type ConfirmedAction = 'markDone' | 'markInvoiced' | 'archive' | 'delete';

/** Returns a handler for each action, and the action whose sheet the caller has to show. */
export function useOrderActions(records: OrderRecords) {
  const { id: orderId, number } = records.order;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatHours } = useFormatters();
  const runAction = useRunAction();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { requestStopForOrder } = useTimerControls();
  const [pendingAction, setPendingAction] = useState<ConfirmedAction | null>(null);

  async function openSheet(action: ConfirmedAction) {
    if (await requestStopForOrder(orderId)) {
      setPendingAction(action);
    }
  }

  async function handleUndoInvoicing() {
    const isConfirmed = await requestConfirmation({
      title: t('orderDetail.undoInvoicing.title'),
      message: t('orderDetail.undoInvoicing.message', {
        number,
        hours: formatHours(sumLastInvoicedMinutes(records)),
      }),
      confirmLabel: t('common.undo'),
    });
    if (isConfirmed && (await runAction(dispatch(undoInvoicing(orderId)))).ok) {
      showSnackbar(t('orderDetail.results.undoInvoicing', { number }));
    }
  }

  async function handleUnarchive() {
    if ((await runAction(dispatch(unarchiveOrder(orderId)))).ok) {
      showSnackbar(t('orderDetail.results.unarchive', { number }));
    }
  }

  const handlers: Record<OrderAction, () => unknown> = {
    edit: () => navigation.navigate('OrderEditor', { orderId }),
    handOut: () => navigation.navigate('HandOut', { orderId }),
    addEntry: () => navigation.navigate('EntryEditor', { orderId }),
    sendTimes: () => navigation.navigate('SendTimes', { orderId }),
    sign: () => navigation.navigate('Signature', { orderId }),
    jobSheet: () => navigation.navigate('JobSheet', { orderId }),
    showHours: () =>
      navigation.navigate('Tabs', { screen: 'Hours', params: { orderId } }, { pop: true }),
    remind: () => navigation.navigate('ReminderEditor', { orderId }),
    duplicate: () => navigation.navigate('OrderEditor', { templateOrderId: orderId }),
    markDone: () => openSheet('markDone'),
    markInvoiced: () => openSheet('markInvoiced'),
    archive: () => openSheet('archive'),
    delete: () => openSheet('delete'),
    undoInvoicing: handleUndoInvoicing,
    unarchive: handleUnarchive,
  };

  return { handlers, pendingAction, closeSheet: () => setPendingAction(null) };
}
