import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { radius } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  isWarning?: boolean;
}

export function ProgressBar({ label, progress, isWarning }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const width = useAnimatedNumber(percent).interpolate({
    inputRange: [0, 100],
    outputRange: ['0%', '100%'],
  });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { width, backgroundColor: isWarning ? colors.warningAccent : colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
