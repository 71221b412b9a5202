import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDayOffset } from '../../documents/hoursText';
import { isAdjustment } from '../../domain/entries/entryState';
import { getOperationName } from '../../domain/orders/operations';
import { formatMinutes } from '../../domain/time/durationText';
import { getLocalTime } from '../../domain/time/timestamps';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import type { WorkOrder } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

interface HoursEntryRowProps {
  order: WorkOrder;
  entry: TimeEntry;
  isOverlapping: boolean;
}

export function HoursEntryRow({ order, entry, isOverlapping }: HoursEntryRowProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const { start, end } = entry;
  const title = getOperationName(order, entry.operationId);
  const subtitle = [
    order.number,
    entry.employeeName,
    end && formatTimeRange(getLocalTime(start), getLocalTime(end)) + formatDayOffset(start, end),
    isAdjustment(entry) && t('hours.adjustment'),
  ]
    .filter(Boolean)
    .join(' · ');
  const duration = formatMinutes(entry.durationMin);
  const invoicedText = entry.invoicedAt === null ? undefined : t('hours.invoiced');
  const overlapText = isOverlapping && t('hours.overlapDescription');

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      value={duration}
      valueCaption={invoicedText}
      valueCaptionColor="info"
      label={[title, subtitle, duration, invoicedText, overlapText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EntryEditor', { orderId: order.id, entryId: entry.id })}
    >
      {isOverlapping && (
        <View style={styles.flag}>
          <Pill label={t('hours.overlap')} tone="warning" icon="alert-outline" />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  flag: { marginTop: spacing.xs },
});
