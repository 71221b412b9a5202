import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OperationProgress } from '../../domain/orders/operationProgress';
import { canRecordTime } from '../../domain/orders/orderStatus';
import { formatMinutes } from '../../domain/time/durationText';
import { spacing } from '../../theme/metrics';
import type { WorkOrder } from '../../types/order';
import { OperationTimerButton } from '../timer/OperationTimerButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ExpandableText } from './ExpandableText';

export function OperationProgressRow({
  order,
  operation,
  recordedMinutes,
  plannedMinutes,
}: OperationProgress & { order: WorkOrder }) {
  const { t } = useTranslation();
  const isOverPlan = plannedMinutes !== null && recordedMinutes > plannedMinutes;
  const hasTimerButton = canRecordTime(order);

  return (
    <View style={[styles.row, hasTimerButton && styles.rowWithButton]}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.name}>
            {operation.name}
          </Text>
          <Text variant="caption">
            <Text variant="captionStrong" color={isOverPlan ? 'warning' : 'heading'}>
              {formatMinutes(recordedMinutes)}
            </Text>{' '}
            {plannedMinutes === null
              ? t('common.hourUnit')
              : t('orderDetail.operations.ofPlanned', { duration: formatMinutes(plannedMinutes) })}
          </Text>
        </View>
        {plannedMinutes !== null && (
          <ProgressBar
            label={t(`orderDetail.operations.${isOverPlan ? 'overPlan' : 'progress'}`, {
              operation: operation.name,
            })}
            progress={recordedMinutes / plannedMinutes}
            isWarning={isOverPlan}
          />
        )}
        {operation.description !== '' && (
          <ExpandableText variant="caption" text={operation.description} />
        )}
      </View>
      {hasTimerButton && <OperationTimerButton orderId={order.id} operation={operation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rowWithButton: { paddingRight: 14 },
  content: { flex: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: 6 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
