import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOverPlan, type OperationProgress } from '../../domain/orders/operationProgress';
import { canRecordTime } from '../../domain/orders/orderStatus';
import { spacing } from '../../theme/metrics';
import type { WorkOrder } from '../../types/order';
import { RecordedHours } from '../orders/RecordedHours';
import { OperationTimerButton } from '../timer/OperationTimerButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ExpandableText } from './ExpandableText';

interface OperationProgressRowProps {
  order: WorkOrder;
  progress: OperationProgress;
}

export function OperationProgressRow({ order, progress }: OperationProgressRowProps) {
  const { t } = useTranslation();
  const { operation, recordedMinutes, plannedMinutes } = progress;
  const hasTimerButton = canRecordTime(order);

  return (
    <View style={[styles.row, hasTimerButton && styles.rowWithButton]}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.name}>
            {operation.name}
          </Text>
          <RecordedHours progress={progress} figureVariant="captionStrong" />
        </View>
        {plannedMinutes !== null && (
          <ProgressBar
            label={t(`orderDetail.operations.${isOverPlan(progress) ? 'overPlan' : 'progress'}`, {
              operation: operation.name,
            })}
            progress={recordedMinutes / plannedMinutes}
            isWarning={isOverPlan(progress)}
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
