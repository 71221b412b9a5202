import { useTranslation } from 'react-i18next';
import { OutstandingHoursBanner } from '../../../components/orderDetail/OutstandingHoursBanner';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/sheets/ConfirmSheet';
import { Text } from '../../../components/ui/Text';
import { requiresInvoicing } from '../../../domain/orders/orderActions';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectReminders } from '../../../store/selectors';
import type { OrderAggregate } from '../../../types/order';
import type { Role } from '../../../types/profile';

interface DeleteOrderSheetProps {
  aggregate: OrderAggregate;
  role: Role;
  onConfirm(): Promise<void>;
  onArchive(): Promise<void>;
  onClose(): void;
}

export function DeleteOrderSheet({
  aggregate,
  role,
  onConfirm,
  onArchive,
  onClose,
}: DeleteOrderSheetProps) {
  const { t } = useTranslation();
  const { order, entries, signatures } = aggregate;
  const reminderCount = useAppSelector(selectReminders).filter(
    ({ orderId }) => orderId === order.id,
  ).length;
  const deletedParts = [
    t('common.operationCount', { count: order.operations.length }),
    entries.length > 0 && t('common.entryCount', { count: entries.length }),
    signatures.length > 0 && t('orderDetail.deletion.signatureCount', { count: signatures.length }),
    reminderCount > 0 && t('orderDetail.deletion.reminderCount', { count: reminderCount }),
  ];

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('orderDetail.deletion.title', { number: order.number })}
      message={t('orderDetail.deletion.message', {
        parts: deletedParts.filter(Boolean).join(', '),
      })}
      confirmLabel={t('orderDetail.actions.delete')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <OutstandingHoursBanner aggregate={aggregate} role={role} tone="error" />
      <Text>
        {t(
          `orderDetail.deletion.${requiresInvoicing(order, role) ? 'invoicingLoss' : 'sendingLoss'}`,
        )}
      </Text>
      {order.status !== 'archived' && (
        <Button
          label={t('orderDetail.deletion.archiveInstead')}
          variant="outline"
          icon="archive-outline"
          onPress={onArchive}
        />
      )}
    </ConfirmSheet>
  );
}
