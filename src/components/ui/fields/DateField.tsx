import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { IsoDate } from '../../../types/time';
import { DatePicker } from './DatePickers';
import { PickerField, type PickerFieldOptions } from './PickerField';

interface DateFieldProps extends PickerFieldOptions {
  value: IsoDate | null;
  onChange(value: IsoDate): void;
  /** Omits "Today", for a field that shares its row. */
  isCompact?: boolean;
}

export function DateField({ value, onChange, isCompact, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateWithRelativeDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = isCompact ? formatDate : formatDateWithRelativeDay;

  return (
    <>
      <PickerField
        placeholder={t('common.selectDate')}
        {...fieldProps}
        icon="calendar-blank-outline"
        text={value ? formatValue(value) : undefined}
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
