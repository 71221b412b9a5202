import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import type { ColorRole } from '../../theme/colors';
import { radius, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'text' | 'dangerText';

const VARIANTS: Record<ButtonVariant, { text: ColorRole; fill?: ColorRole; border?: ColorRole }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  outline: { text: 'heading', fill: 'surface', border: 'border' },
  danger: { text: 'onError', fill: 'error' },
  text: { text: 'primary' },
  dangerText: { text: 'error' },
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
}: ButtonProps) {
  const colors = useColors();
  const { run, isPending } = useAsyncHandler(onPress);
  const { text, fill, border } = VARIANTS[variant];
  const isWorking = isBusy || isPending;

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isWorking}
      disabled={isDisabled}
      onPress={() => !isBusy && run()}
      style={styles.target}
    >
      <View
        style={[
          styles.shape,
          isCompact ? styles.compact : styles.regular,
          fill && { backgroundColor: colors[fill], borderColor: colors[border ?? fill] },
          fill && styles.bordered,
        ]}
      >
        <View style={[styles.content, isWorking && styles.hidden]}>
          {icon && <Icon name={icon} size={isCompact ? 18 : 22} color={text} />}
          <Text
            variant={isCompact ? 'captionStrong' : 'button'}
            color={text}
            isCentered
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isWorking && <ActivityIndicator color={colors[text]} style={StyleSheet.absoluteFill} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  shape: { justifyContent: 'center', paddingVertical: spacing.sm },
  regular: {
    flexGrow: 1,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.compactButton, paddingHorizontal: 14, borderRadius: radius.round },
  bordered: { borderWidth: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 7 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
