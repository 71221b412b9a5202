import { useTranslation } from 'react-i18next';
import { OutstandingHoursBanner } from '../../../components/orderDetail/OutstandingHoursBanner';
import { ConfirmSheet } from '../../../components/ui/sheets/ConfirmSheet';
import type { OrderAggregate } from '../../../types/order';
import type { Role } from '../../../types/profile';

interface ArchiveOrderSheetProps {
  aggregate: OrderAggregate;
  role: Role;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function ArchiveOrderSheet({ aggregate, role, onConfirm, onClose }: ArchiveOrderSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible
      title={t('orderDetail.archive.title', { number: aggregate.order.number })}
      message={t('orderDetail.archive.message')}
      confirmLabel={t('orderDetail.actions.archive')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <OutstandingHoursBanner aggregate={aggregate} role={role} tone="warning" />
    </ConfirmSheet>
  );
}
