import { useTranslation } from 'react-i18next';
import { isOverPlan, type PlanProgress } from '../../domain/orders/operationProgress';
import { formatMinutes } from '../../domain/time/durationText';
import type { Translator } from '../../i18n/translator';
import { Text, type TextProps } from '../ui/Text';

function formatPlanSuffix(t: Translator, { plannedMinutes }: PlanProgress): string {
  return plannedMinutes === null
    ? t('common.hourUnit')
    : t('orders.ofPlanned', { duration: formatMinutes(plannedMinutes) });
}

/** Returns `4:00 of 12:00 h`, or `4:00 h` without planned hours. */
export function formatRecordedHours(t: Translator, progress: PlanProgress): string {
  return `${formatMinutes(progress.recordedMinutes)} ${formatPlanSuffix(t, progress)}`;
}

interface RecordedHoursProps {
  progress: PlanProgress;
  figureVariant: TextProps['variant'];
}

/** The text of `formatRecordedHours`, with the recorded hours emphasised. */
export function RecordedHours({ progress, figureVariant }: RecordedHoursProps) {
  const { t } = useTranslation();
  return (
    <Text variant="caption">
      <Text variant={figureVariant} color={isOverPlan(progress) ? 'warning' : 'heading'}>
        {formatMinutes(progress.recordedMinutes)}
      </Text>{' '}
      {formatPlanSuffix(t, progress)}
    </Text>
  );
}
