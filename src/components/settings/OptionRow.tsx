import { useState } from 'react';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { OptionSheet, type Option, type OptionValue } from '../ui/sheets/OptionSheet';

interface OptionRowProps<Value extends OptionValue> extends Pick<
  ListRowProps,
  'title' | 'icon' | 'tone'
> {
  /** Explains the setting in the sheet. */
  message?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function OptionRow<Value extends OptionValue>({
  message,
  options,
  value,
  onChange,
  ...rowProps
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={rowProps.title}
        message={message}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
