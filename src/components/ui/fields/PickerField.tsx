import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';

export interface PickerFieldOptions extends FieldProps {
  placeholder?: string;
  /** Marks the field without a message, when a `FieldError` stands elsewhere. */
  isInvalid?: boolean;
  isDisabled?: boolean;
  /** Offers a clear button while the field has a value. */
  onClear?(): void;
}

interface PickerFieldProps extends PickerFieldOptions {
  text: string | undefined;
  icon?: IconName;
  hasChevron?: boolean;
  onPress(): void;
}

/** A field that shows a value, and opens a picker when pressed. */
export function PickerField({
  text,
  placeholder,
  icon,
  hasChevron,
  isInvalid,
  isDisabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const isClearable = onClear && text !== undefined && !isDisabled;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <FieldBox isInvalid={isInvalid || Boolean(error)}>
        <Touchable
          label={[label, text ?? placeholder].filter(Boolean).join(', ')}
          disabled={isDisabled}
          onPress={handlePress}
          style={[styles.button, !isClearable && styles.padded]}
        >
          {icon && <Icon name={icon} size={20} />}
          <Text
            variant="input"
            color={text === undefined ? 'secondaryText' : 'text'}
            numberOfLines={2}
            style={styles.text}
          >
            {text ?? placeholder}
          </Text>
          {hasChevron && !isClearable && <Icon name="chevron-down" size={20} />}
        </Touchable>
        {isClearable && (
          <IconButton
            label={t('common.clearField', { label })}
            icon="close"
            size={18}
            color="secondaryText"
            onPress={onClear}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 13,
  },
  padded: { paddingRight: spacing.md },
  text: { flex: 1 },
});
