import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ConfirmedAction } from '../../../components/orderDetail/useOrderActions';
import { requiresSending } from '../../../domain/orders/orderActions';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRunAction } from '../../../hooks/useRunAction';
import {
  archiveOrder,
  deleteOrder,
  markDone,
  markInvoiced,
} from '../../../store/orders/orderThunks';
import type { OrderAggregate } from '../../../types/order';
import type { Role } from '../../../types/profile';
import { ArchiveOrderSheet } from './ArchiveOrderSheet';
import { DeleteOrderSheet } from './DeleteOrderSheet';
import { MarkDoneSheet } from './MarkDoneSheet';
import { MarkInvoicedSheet } from './MarkInvoicedSheet';

interface ConfirmActionSheetProps {
  action: ConfirmedAction;
  aggregate: OrderAggregate;
  role: Role;
  onClose(): void;
}

/** Shows the confirmation for `action`, and carries it out. */
export function ConfirmActionSheet({ action, aggregate, role, onClose }: ConfirmActionSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { id: orderId, number } = aggregate.order;

  async function changeStatus(thunk: typeof markDone): Promise<boolean> {
    const result = await runAction(dispatch(thunk(orderId)));
    if (result.ok) {
      onClose();
    }
    return result.ok;
  }

  async function offerSendTimes() {
    const isConfirmed = await requestConfirmation({
      title: t('orderDetail.markDone.sendTitle'),
      message: t('orderDetail.markDone.sendMessage', { number }),
      confirmLabel: t('orderDetail.actions.sendTimes'),
      cancelLabel: t('orderDetail.markDone.sendLater'),
    });
    if (isConfirmed) {
      navigation.navigate('SendTimes', { orderId });
    }
  }

  async function handleMarkDone() {
    if (!(await changeStatus(markDone))) {
      return;
    }
    if (requiresSending(aggregate.order, role)) {
      await offerSendTimes();
    } else {
      showSnackbar(t('orderDetail.results.markDone', { number }));
    }
  }

  async function handleMarkInvoiced() {
    if (await changeStatus(markInvoiced)) {
      showSnackbar(t('orderDetail.results.markInvoiced', { number }));
    }
  }

  async function handleArchive() {
    if (await changeStatus(archiveOrder)) {
      showSnackbar(t('orderDetail.results.archive', { number }));
    }
  }

  async function handleDelete() {
    // Leaves first, so that the closing screen does not flash its "no longer exists" state.
    onClose();
    navigation.goBack();
    if ((await runAction(dispatch(deleteOrder(orderId)))).ok) {
      showSnackbar(t('orderDetail.results.delete', { number }));
    }
  }

  const sheetProps = { aggregate, onClose };
  switch (action) {
    case 'markDone':
      return <MarkDoneSheet {...sheetProps} onConfirm={handleMarkDone} />;
    case 'markInvoiced':
      return <MarkInvoicedSheet {...sheetProps} onConfirm={handleMarkInvoiced} />;
    case 'archive':
      return <ArchiveOrderSheet {...sheetProps} role={role} onConfirm={handleArchive} />;
    case 'delete':
      return (
        <DeleteOrderSheet
          {...sheetProps}
          role={role}
          onConfirm={handleDelete}
          onArchive={handleArchive}
        />
      );
  }
}
