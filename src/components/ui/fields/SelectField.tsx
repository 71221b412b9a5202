import { useState } from 'react';
import type { IconName } from '../Icon';
import { type Option, OptionSheet, type OptionValue } from '../sheets/OptionSheet';
import { PickerField, type PickerFieldOptions } from './PickerField';

interface SelectFieldProps<Value extends OptionValue> extends PickerFieldOptions {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  icon?: IconName;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
