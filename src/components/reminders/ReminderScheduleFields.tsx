import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REMINDER_REPEATS, type ReminderFormValues } from '../../domain/reminders/reminderSchemas';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { DateField } from '../ui/fields/DateField';
import { Field } from '../ui/fields/Field';
import { FieldError } from '../ui/fields/FieldError';
import { FieldRow } from '../ui/fields/FieldRow';
import { TimeField } from '../ui/fields/TimeField';

export function ReminderScheduleFields({ control }: { control: Control<ReminderFormValues> }) {
  const { t } = useTranslation();
  // The error about the point in time is kept under `time`, and each of the three can resolve it.
  const { field: repeat } = useController({ control, name: 'repeat', rules: { deps: 'time' } });
  const { field: date } = useController({ control, name: 'date', rules: { deps: 'time' } });
  const { field: time, fieldState } = useController({ control, name: 'time' });

  return (
    <>
      <FieldRow>
        <DateField
          isCompact
          label={t(
            repeat.value === 'none' ? 'reminders.editor.date' : 'reminders.editor.firstDate',
          )}
          value={date.value}
          onChange={date.onChange}
          isInvalid={fieldState.invalid}
        />
        <TimeField
          label={t('reminders.editor.time')}
          value={time.value}
          onChange={time.onChange}
          isInvalid={fieldState.invalid}
        />
      </FieldRow>
      <FieldError error={fieldState.error} />
      <Field label={t('reminders.editor.repeat')}>
        <ChipRow>
          {REMINDER_REPEATS.map(value => (
            <Chip
              key={value}
              label={t(`reminders.repeats.${value}`)}
              isSelected={value === repeat.value}
              onPress={() => repeat.onChange(value)}
            />
          ))}
        </ChipRow>
      </Field>
    </>
  );
}
