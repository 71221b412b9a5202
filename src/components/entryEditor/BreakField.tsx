import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/fields/Field';
import { TextField } from '../ui/fields/TextField';

const PRESET_MINUTES = ['0', '15', '30', '45'];

export function BreakField({ control }: { control: Control<EntryFormValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'breakMin' });
  const [isCustom, setIsCustom] = useState(!PRESET_MINUTES.includes(field.value));

  function renderPreset(minutes: string) {
    const isSelected = !isCustom && field.value === minutes;
    const fullLabel = minutes === '0' ? t('common.none') : t('common.minutes', { minutes });
    return (
      <Chip
        key={minutes}
        label={minutes === '0' ? fullLabel : minutes}
        accessibilityLabel={fullLabel}
        isSelected={isSelected}
        onPress={() => {
          setIsCustom(false);
          field.onChange(minutes);
        }}
      />
    );
  }

  return (
    <>
      <Field label={t('entryEditor.breakMinutes')} error={isCustom ? undefined : fieldState.error}>
        <ChipRow>
          {PRESET_MINUTES.map(renderPreset)}
          <Chip
            label={t('entryEditor.otherBreak')}
            isSelected={isCustom}
            onPress={() => setIsCustom(true)}
          />
        </ChipRow>
      </Field>
      {isCustom && (
        <TextField
          label={t('entryEditor.customBreak')}
          unit={t('entryEditor.minuteUnit')}
          icon="coffee-outline"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error}
        />
      )}
    </>
  );
}
