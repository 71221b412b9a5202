import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { TimePickerModal } from 'react-native-paper-dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocale } from '../../../hooks/useLocale';
import type { TimeOfDay } from '../../../types/time';
import { PICKER_LOCALES } from './DatePickers';
import { PickerField, type PickerFieldOptions } from './PickerField';

interface TimeFieldProps extends PickerFieldOptions {
  value: TimeOfDay | null;
  onChange(value: TimeOfDay): void;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { language, uses24HourClock } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const [initialHours, initialMinutes] = value ? value.split(':').map(Number) : [];

  function handleConfirm({ hours, minutes }: { hours: number; minutes: number }) {
    setIsOpen(false);
    // The picker can report midnight as hour 24.
    onChange(`${padTwoDigits(hours % 24)}:${padTwoDigits(minutes)}`);
  }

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
        <Portal>
          <TimePickerModal
            visible
            locale={PICKER_LOCALES[language]}
            label={fieldProps.label}
            cancelLabel={t('common.cancel')}
            confirmLabel={t('common.ok')}
            use24HourClock={uses24HourClock}
            hours={initialHours}
            minutes={initialMinutes}
            onConfirm={handleConfirm}
            onDismiss={() => setIsOpen(false)}
          />
        </Portal>
      )}
    </>
  );
}
