import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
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
        selectionColor={colors.accent}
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
