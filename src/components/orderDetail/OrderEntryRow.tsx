import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMaterials } from '../../documents/hoursText';
import { isReadOnlyEntry, isUnsentEntry } from '../../domain/entries/entryState';
import { getOperationName } from '../../domain/orders/operations';
import { requiresSending } from '../../domain/orders/orderActions';
import { getLocalDate } from '../../domain/time/timestamps';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import type { WorkOrder } from '../../types/order';
import type { Profile } from '../../types/profile';
import type { TimeEntry } from '../../types/timeEntry';
import type { EntryAnnotationProps } from '../entries/EntryAnnotation';
import { EntryRow } from '../entries/EntryRow';
import { useDeleteEntry } from '../entries/useDeleteEntry';
import { SwipeToDeleteRow } from '../ui/SwipeToDeleteRow';

interface OrderEntryRowProps {
  order: WorkOrder;
  entry: TimeEntry;
  profile: Profile;
  isOverlapping: boolean;
}

export const OrderEntryRow = memo(function OrderEntryRowContent({
  order,
  entry,
  profile: { role, displayName },
  isOverlapping,
}: OrderEntryRowProps) {
  const { t } = useTranslation();
  const { formatInterval, formatRelativeDate, formatTimestamp } = useFormatters();
  const { language } = useLocale();
  const deleteEntry = useDeleteEntry();
  const { employeeName, breakMin, sentAt } = entry;
  const details = [
    (role === 'office' || employeeName !== displayName) && employeeName,
    formatRelativeDate(getLocalDate(entry.start)),
    formatInterval(entry),
    breakMin > 0 && t('common.breakMinutes', { minutes: breakMin }),
  ];
  const annotations: EntryAnnotationProps[] = [
    { icon: 'note-text-outline', text: entry.note },
    { icon: 'package-variant-closed', text: formatMaterials(entry.materials, language) },
    {
      icon: 'check',
      text: sentAt ? t('orderDetail.entries.sent', { time: formatTimestamp(sentAt) }) : '',
      color: 'success',
    },
  ];

  return (
    <SwipeToDeleteRow
      deleteLabel={t('orderDetail.entries.delete', {
        operation: getOperationName(order, entry.operationId),
      })}
      isDisabled={isReadOnlyEntry(entry)}
      onDelete={() => deleteEntry(entry)}
    >
      {actionProps => (
        <EntryRow
          {...actionProps}
          order={order}
          entry={entry}
          details={details}
          annotations={annotations.filter(({ text }) => text !== '')}
          isOverlapping={isOverlapping}
          isFlaggedUnsent={requiresSending(order, role) && isUnsentEntry(entry)}
        />
      )}
    </SwipeToDeleteRow>
  );
});
