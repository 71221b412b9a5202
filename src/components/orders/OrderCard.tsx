import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { countOverdueDays } from '../../domain/orders/dueDate';
import { isOverPlan } from '../../domain/orders/operationProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/metrics';
import type { OrderAggregate } from '../../types/order';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { formatRecordedHours, RecordedHours } from './RecordedHours';

/** With less room for the order's number, the status moves beneath it. */
const MIN_REFERENCE_WIDTH = 100;

interface OrderCardProps {
  aggregate: OrderAggregate;
  isAssigneeShown: boolean;
  onPress(orderId: string): void;
}

export const OrderCard = memo(function OrderCardContent({
  aggregate: { order, summary },
  isAssigneeShown,
  onPress,
}: OrderCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const overdueDayCount = countOverdueDays(order, useToday());
  const { recordedMinutes, plannedMinutes } = summary;
  const isOverdue = overdueDayCount > 0;

  const reference = joinDetails([order.number, isAssigneeShown && order.assigneeName]);
  const customer = joinDetails([order.customerName, order.siteAddress]);
  const dueDate = order.dueDate
    ? t('common.dueDate', { date: formatDate(order.dueDate) })
    : t('orders.noDueDate');
  const dueText = isOverdue ? t('orderDetail.overdue', { count: overdueDayCount }) : dueDate;
  const hoursText = formatRecordedHours(t, summary);
  const status = t(`common.statuses.${order.status}`);
  const label = [reference, order.title, customer, status, dueText, hoursText];

  return (
    <Card label={label.join(', ')} onPress={() => onPress(order.id)} style={styles.card}>
      <View style={styles.row}>
        <Text
          variant="label"
          numberOfLines={1}
          style={[styles.reference, { flexBasis: MIN_REFERENCE_WIDTH * fontScale }]}
        >
          {reference}
        </Text>
        <StatusPill status={order.status} />
      </View>
      <Text variant="cardTitle" numberOfLines={2}>
        {order.title}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {customer}
      </Text>
      <View style={[styles.row, styles.figures]}>
        <Text
          variant={isOverdue ? 'captionStrong' : 'caption'}
          color={isOverdue ? 'error' : undefined}
        >
          {dueText}
        </Text>
        <RecordedHours progress={summary} figureVariant="rowTitle" />
      </View>
      {plannedMinutes !== null && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            label={hoursText}
            progress={recordedMinutes / plannedMinutes}
            isWarning={isOverPlan(summary)}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  reference: { flexGrow: 1, flexShrink: 1 },
  figures: { marginTop: 6 },
  progress: { marginTop: spacing.xs },
});
