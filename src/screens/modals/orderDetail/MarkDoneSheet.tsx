import { useTranslation } from 'react-i18next';
import { OperationTotals } from '../../../components/orderDetail/OperationTotals';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/sheets/BottomSheet';
import { SlideToConfirm } from '../../../components/ui/SlideToConfirm';
import type { OrderAggregate } from '../../../types/order';

interface MarkDoneSheetProps {
  aggregate: OrderAggregate;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function MarkDoneSheet({ aggregate, onConfirm, onClose }: MarkDoneSheetProps) {
  const { t } = useTranslation();
  const { order, entries } = aggregate;

  return (
    <BottomSheet
      isVisible
      title={t('orderDetail.markDone.title')}
      message={t('orderDetail.markDone.message', { number: order.number })}
      onClose={onClose}
      footer={<SlideToConfirm label={t('orderDetail.markDone.slide')} onConfirm={onConfirm} />}
    >
      {entries.length > 0 ? (
        <OperationTotals order={order} entries={entries} />
      ) : (
        <Banner tone="warning" message={t('orderDetail.markDone.noEntries')} />
      )}
    </BottomSheet>
  );
}
