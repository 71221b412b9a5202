import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../../theme/colors';
import { radius, sizes } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'success',
  size = sizes.iconTile,
  isRound,
}: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  round: { borderRadius: radius.round },
});
