import { useTranslation } from 'react-i18next';
import { isAdjustment } from '../../../domain/entries/entryState';
import { getOperationName } from '../../../domain/orders/operations';
import { formatMinutes } from '../../../domain/time/durationText';
import { getLocalDate } from '../../../domain/time/timestamps';
import { useFormatters } from '../../../hooks/useFormatters';
import type { WorkOrder } from '../../../types/order';
import type { TimeEntry } from '../../../types/timeEntry';
import { joinDetails } from '../../../utils/text';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function JobSheetEntryRow({ order, entry }: { order: WorkOrder; entry: TimeEntry }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const details = [
    formatters.formatDate(getLocalDate(entry.start)),
    entry.employeeName,
    formatters.formatInterval(entry),
    entry.breakMin > 0 && t('common.breakMinutes', { minutes: entry.breakMin }),
    isAdjustment(entry) && t('documents.adjustment'),
  ];

  return (
    <ListRow
      title={getOperationName(order, entry.operationId)}
      subtitle={joinDetails(details)}
      value={formatMinutes(entry.durationMin)}
    >
      {entry.note !== '' && (
        <Text variant="caption" color="text">
          {entry.note}
        </Text>
      )}
    </ListRow>
  );
}
