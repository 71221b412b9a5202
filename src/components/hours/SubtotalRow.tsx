import { useTranslation } from 'react-i18next';
import type { Subtotal } from '../../domain/hours/subtotals';
import { formatMinutes } from '../../domain/time/durationText';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ui/ListRow';

interface SubtotalRowProps {
  title: string;
  /** Replaces the entry count. */
  detail?: string;
  subtotal: Subtotal;
  onPress?(): void;
}

export function SubtotalRow({ title, detail, subtotal, onPress }: SubtotalRowProps) {
  const { t } = useTranslation();
  const { minutes, uninvoicedMinutes, entryCount } = subtotal;
  const hasInvoicedHours = minutes !== uninvoicedMinutes;
  const isFullyInvoiced = hasInvoicedHours && uninvoicedMinutes === 0;
  const subtitle = [
    detail ?? t('common.entryCount', { count: entryCount }),
    hasInvoicedHours &&
      !isFullyInvoiced &&
      t('hours.partNotInvoiced', { duration: formatMinutes(uninvoicedMinutes) }),
  ];

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(subtitle)}
      value={formatMinutes(minutes)}
      valueCaption={isFullyInvoiced ? t('hours.invoiced') : undefined}
      valueCaptionColor="info"
      onPress={onPress}
    />
  );
}
