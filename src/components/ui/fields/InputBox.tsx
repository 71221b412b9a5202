import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { sizes, spacing } from '../../../theme/metrics';
import { fontFamilies } from '../../../theme/typography';
import { useColors } from '../../../theme/useColors';
import { Icon, type IconName } from '../Icon';
import { FieldBox } from './FieldBox';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  /** Shown at the right edge. */
  trailing?: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input in a field's box. */
export function InputBox({
  label,
  icon,
  trailing,
  isFocused,
  isInvalid,
  ...inputProps
}: InputBoxProps) {
  const colors = useColors();
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        // Android would draw this colour opaque. Its own is the theme's accent, translucent.
        selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
        // Also gives the number pads of iOS a button that closes them.
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[
          styles.input,
          icon && styles.afterIcon,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
      />
      {icon && (
        <View style={[styles.icon, inputProps.multiline && styles.firstLineIcon]}>
          <Icon name={icon} size={20} />
        </View>
      )}
      {trailing}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingHorizontal: 13,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
  },
  afterIcon: { paddingLeft: 41 },
  multiline: { minHeight: 68, maxHeight: 180, textAlignVertical: 'top' },
  icon: { position: 'absolute', left: 13, pointerEvents: 'none' },
  firstLineIcon: { top: spacing.md },
});
