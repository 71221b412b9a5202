import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon ? (
          <Icon name={icon} size={13} color={foreground} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
        )}
        <Text variant="label" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its own width in a column, without overriding the parent's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  label: { flexShrink: 1, letterSpacing: 0.3 },
});
