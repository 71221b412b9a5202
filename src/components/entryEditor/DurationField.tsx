import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { parseMinutes } from '../../domain/time/durationText';
import { FormTextField } from '../ui/fields/FormTextField';

/** Android has no numeric keypad with a colon. `visible-password` shows a row of digits. */
const DURATION_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

export function DurationField({ control }: { control: Control<EntryFormValues> }) {
  const { t } = useTranslation();
  const minutes = parseMinutes(useWatch({ control, name: 'manualMinutes' }));

  return (
    <FormTextField
      control={control}
      name="manualMinutes"
      label={t('entryEditor.duration')}
      icon="timer-sand"
      unit={t('common.hourUnit')}
      placeholder={t('entryEditor.durationPlaceholder')}
      hint={
        minutes === null
          ? undefined
          : t('entryEditor.parsedDuration', {
              hours: Math.floor(minutes / 60),
              minutes: minutes % 60,
            })
      }
      keyboardType={DURATION_KEYBOARD_TYPE}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
