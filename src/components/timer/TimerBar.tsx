import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOperationName } from '../../domain/orders/operations';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectTimer } from '../../store/selectors';
import { selectTimerOrder } from '../../store/timer/timerSelectors';
import { radius, shadows, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ElapsedTime } from './ElapsedTime';
import { PauseButton } from './PauseButton';
import { useTimerControls } from './useTimerControls';

export function TimerBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { stop } = useTimerControls();
  const timer = useAppSelector(selectTimer);
  const order = useAppSelector(selectTimerOrder);
  if (!timer || !order) {
    return null;
  }
  const isPaused = timer.pausedAt !== null;

  return (
    <View style={[styles.bar, { backgroundColor: colors.inverseSurfaceVariant }]}>
      {/* Lies beneath the texts, because a labelled parent would hide them from screen readers. */}
      <Touchable
        label={t('timer.openOrder', { orderNumber: order.number })}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        style={[
          StyleSheet.absoluteFill,
          styles.surface,
          { backgroundColor: colors.inverseSurface },
        ]}
      />
      <View style={styles.texts}>
        <View style={styles.timeRow}>
          <ElapsedTime timer={timer} color={isPaused ? 'inverseWarning' : 'inverseAccent'} />
          {isPaused && (
            <Text variant="label" color="inverseWarning" maxFontSizeMultiplier={1.4}>
              {t('timer.paused')}
            </Text>
          )}
        </View>
        <Text variant="caption" color="inverseText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {`${getOperationName(order, timer.operationId)} · ${formatOrderHeading(order)}`}
        </Text>
      </View>
      <PauseButton isPaused={isPaused} />
      <IconButton
        label={t('timer.stop')}
        icon="stop"
        tone={isPaused ? 'inverse' : 'inverseAccent'}
        size={sizes.touchTarget}
        onPress={stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    padding: 10,
    paddingLeft: spacing.lg,
    borderRadius: radius.bar,
    boxShadow: shadows.floating,
  },
  surface: { borderRadius: radius.bar },
  texts: { flex: 1, pointerEvents: 'none' },
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
