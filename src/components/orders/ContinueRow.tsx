import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOperationName } from '../../domain/orders/operations';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { selectLastWork } from '../../store/orderList/orderListSelectors';
import { selectTimer } from '../../store/selectors';
import type { TimerTarget } from '../../types/timer';
import { useTimerControls } from '../timer/useTimerControls';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { SummaryCardAction } from './SummaryCardAction';

/** Starts the timer on the operation last worked on. Renders nothing while a timer runs. */
export function ContinueRow() {
  const { t } = useTranslation();
  const { start } = useTimerControls();
  const lastWork = useAppSelector(state =>
    selectTimer(state) ? undefined : selectLastWork(state),
  );
  const { run: startOnce } = useAsyncHandler((target: TimerTarget) => start(target));
  if (!lastWork) {
    return null;
  }
  const { order, entry } = lastWork;
  const title = t('orders.continue', { operation: getOperationName(order, entry.operationId) });
  const subtitle = formatOrderHeading(order);

  return (
    <SummaryCardAction
      label={`${title}, ${subtitle}`}
      onPress={() => startOnce({ orderId: order.id, operationId: entry.operationId })}
    >
      <IconTile icon="play" tone="primary" isRound />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </SummaryCardAction>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
