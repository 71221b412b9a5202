import { useState } from 'react';
import { getLocalTime, toLocalTimestamp } from '../../../domain/time/timestamps';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import type { TimeOfDay } from '../../../types/time';
import { PickerField, type PickerFieldOptions } from './PickerField';
import { TimeSheet } from './TimeSheet';

interface TimeFieldProps extends PickerFieldOptions {
  value: TimeOfDay | null;
  onChange(value: TimeOfDay): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { formatTime } = useFormatters();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        placeholder="--:--"
        {...fieldProps}
        icon="clock-outline"
        text={value ? formatTime(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeSheet
          title={fieldProps.label}
          initialTime={value ?? getLocalTime(toLocalTimestamp(clock.getEpochMs(), clock))}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
