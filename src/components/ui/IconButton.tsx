import { StyleSheet } from 'react-native';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import type { ColorRole, Tone } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  /** Draws a filled circle. */
  tone?: Tone;
  /** The icon's colour when there is no `tone`. */
  color?: ColorRole;
  /** The size of the circle, or of the icon when there is no `tone`. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone,
  color = 'heading',
  size,
  isDisabled,
}: IconButtonProps) {
  const { run, isPending } = useAsyncHandler(onPress);
  return (
    <Touchable
      label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => run()}
      style={styles.target}
    >
      {tone ? (
        <IconTile icon={icon} tone={tone} size={size} isRound />
      ) : (
        <Icon name={icon} size={size ?? 26} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
