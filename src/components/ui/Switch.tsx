import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { radius, sizes } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

function SwitchTrack({ value }: { value: boolean }) {
  const colors = useColors();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.switchTrack }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.switchThumb, transform: [{ translateX }] }]}
      />
    </View>
  );
}

export function Switch({ label, value, onChange }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'subtitle' | 'icon' | 'tone'>;

/** A list row that toggles wherever it is pressed. */
export function SwitchRow({ label, value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      title={label}
      aria-checked={value}
      trailing={<SwitchTrack value={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.round },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round },
});
