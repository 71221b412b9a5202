import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'isFocused'> {
  /** Shown at the right edge, such as `min`. */
  unit?: string;
  /** Chips beneath the field. A press passes one to `onSuggestionPress`, or else to `onChangeText`. */
  suggestions?: readonly string[];
  onSuggestionPress?(suggestion: string): void;
}

export function TextField({
  label,
  error,
  hint,
  style,
  unit,
  suggestions = [],
  onSuggestionPress,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const applySuggestion = onSuggestionPress ?? inputProps.onChangeText;

  return (
    <Field label={label} error={error} hint={hint} style={style} isFocused={isFocused}>
      <InputBox
        label={label}
        trailing={
          unit && (
            <Text variant="description" style={styles.unit}>
              {unit}
            </Text>
          )
        }
        {...inputProps}
        isFocused={isFocused}
        isInvalid={isInvalid || Boolean(error)}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => applySuggestion?.(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
});
