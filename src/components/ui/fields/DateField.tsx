import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { IsoDate } from '../../../types/time';
import { DatePicker } from './DatePickers';
import { PickerField, type PickerFieldOptions } from './PickerField';

interface DateFieldProps extends PickerFieldOptions {
  value: IsoDate | null;
  onChange(value: IsoDate): void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDateWithRelativeDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        placeholder={t('common.selectDate')}
        {...fieldProps}
        icon="calendar-blank-outline"
        text={value ? formatDateWithRelativeDay(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
