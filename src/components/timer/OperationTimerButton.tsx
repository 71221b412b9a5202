import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectTimerStatus } from '../../store/timer/timerSelectors';
import { sizes } from '../../theme/metrics';
import type { Operation } from '../../types/order';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { useTimerControls } from './useTimerControls';

interface OperationTimerButtonProps {
  orderId: string;
  operation: Operation;
}

/** While its timer runs it is no control, so that a double tap cannot stop what it started. */
export function OperationTimerButton({ orderId, operation }: OperationTimerButtonProps) {
  const { t } = useTranslation();
  const { start } = useTimerControls();
  const target = { orderId, operationId: operation.id };
  const status = useAppSelector(state => selectTimerStatus(state, target));
  const label = t(`timer.operation.${status}`, { operation: operation.name });

  if (status === 'running') {
    return (
      <View accessible role="img" aria-label={label} style={styles.indicator}>
        <IconTile icon="timer-outline" tone="primary" isRound />
      </View>
    );
  }
  return (
    <IconButton
      label={label}
      icon="play"
      tone={status === 'paused' ? 'warning' : 'success'}
      onPress={() => start(target)}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
