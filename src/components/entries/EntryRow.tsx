import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isAdjustment } from '../../domain/entries/entryState';
import { getOperationName } from '../../domain/orders/operations';
import { formatMinutes } from '../../domain/time/durationText';
import { spacing } from '../../theme/metrics';
import type { WorkOrder } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
import { joinDetails } from '../../utils/text';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { EntryAnnotation, type EntryAnnotationProps } from './EntryAnnotation';

interface EntryRowProps extends Pick<
  ListRowProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  order: WorkOrder;
  entry: TimeEntry;
  /** The parts of the second line. Empty ones are omitted. */
  details: readonly (string | false)[];
  annotations?: readonly EntryAnnotationProps[];
  isOverlapping: boolean;
  isFlaggedUnsent?: boolean;
}

/** An entry in a list. Pressing it opens the entry. */
export function EntryRow({
  order,
  entry,
  details,
  annotations = [],
  isOverlapping,
  isFlaggedUnsent,
  ...accessibilityProps
}: EntryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getOperationName(order, entry.operationId);
  const subtitle = joinDetails([...details, isAdjustment(entry) && t('hours.adjustment')]);
  const duration = formatMinutes(entry.durationMin);
  const isInvoiced = entry.invoicedAt !== null;
  const unsentText = isFlaggedUnsent ? t('orderDetail.entries.notSent') : undefined;
  const stateText = isInvoiced ? t('hours.invoiced') : unsentText;
  const labelParts = [
    title,
    subtitle,
    duration,
    stateText,
    isOverlapping && t('hours.overlapDescription'),
    ...annotations.map(({ text }) => text),
  ];

  return (
    <ListRow
      {...accessibilityProps}
      title={title}
      subtitle={subtitle}
      value={duration}
      valueCaption={stateText}
      valueCaptionColor={isInvoiced ? 'info' : 'warning'}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EntryEditor', { orderId: order.id, entryId: entry.id })}
    >
      {annotations.map(annotation => (
        <EntryAnnotation key={annotation.icon} {...annotation} />
      ))}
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
