import { useTranslation } from 'react-i18next';
import { formatDayOffset, formatQuantity } from '../../documents/hoursText';
import { getOperationName } from '../../domain/orders/operations';
import { getLocalDate, getLocalTime } from '../../domain/time/timestamps';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import type { WorkOrder } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ImportedEntryRowProps {
  order: WorkOrder;
  entry: TimeEntry;
  /** The entry's employee is named only when it is someone else. */
  senderName: string;
  value: string;
  isOverlapping: boolean;
  warning?: string;
}

export function ImportedEntryRow({
  order,
  entry,
  senderName,
  value,
  isOverlapping,
  warning,
}: ImportedEntryRowProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const { start, end, breakMin, employeeName, materials } = entry;
  const details = [
    employeeName !== senderName && employeeName,
    formatRelativeDate(getLocalDate(start)),
    end && formatTimeRange(getLocalTime(start), getLocalTime(end)) + formatDayOffset(start, end),
    breakMin > 0 && t('common.breakMinutes', { minutes: breakMin }),
  ];
  const materialsText = materials
    .map(material => `${formatQuantity(material, language)} ${material.name}`)
    .join(' · ');
  const warnings = [isOverlapping && t('scan.times.overlaps'), warning].filter(Boolean);

  return (
    <ListRow
      title={getOperationName(order, entry.operationId)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={value}
    >
      {materialsText ? (
        <Text variant="caption" color="text" numberOfLines={3}>
          {materialsText}
        </Text>
      ) : null}
      {warnings.length > 0 && (
        <Text variant="captionStrong" color="warning">
          {warnings.join('\n')}
        </Text>
      )}
    </ListRow>
  );
}
