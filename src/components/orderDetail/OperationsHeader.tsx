import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../domain/time/durationText';
import type { OrderSummary } from '../../types/order';
import { SectionHeader } from '../ui/SectionHeader';

export function OperationsHeader({ recordedMinutes, plannedMinutes }: OrderSummary) {
  const { t } = useTranslation();
  const suffix =
    plannedMinutes === null
      ? t('common.hourUnit')
      : t('orderDetail.operations.ofPlanned', { duration: formatMinutes(plannedMinutes) });
  return (
    <SectionHeader
      title={t('orderDetail.operations.title')}
      detail={`${formatMinutes(recordedMinutes)} ${suffix}`}
    />
  );
}
