import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canEndNextDay, type EntryFormValues } from '../../domain/entries/entryForm';
import { spacing } from '../../theme/metrics';
import type { TimeOfDay } from '../../types/time';
import { FieldError } from '../ui/fields/FieldError';
import { FieldRow } from '../ui/fields/FieldRow';
import { TimeField } from '../ui/fields/TimeField';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';

export function IntervalFields({ control }: { control: Control<EntryFormValues> }) {
  const { t } = useTranslation();
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const { field: endsNextDay } = useController({ control, name: 'endsNextDay' });
  const times = { start: start.field.value, end: end.field.value };

  function handleTimeChange({ field }: typeof start | typeof end, time: TimeOfDay) {
    field.onChange(time);
    // Otherwise correcting the end of a forgotten timer would leave a whole day in the entry.
    if (!canEndNextDay({ ...times, [field.name]: time })) {
      endsNextDay.onChange(false);
    }
  }

  return (
    <View style={styles.fields}>
      <FieldRow>
        <TimeField
          label={t('entryEditor.start')}
          value={start.field.value}
          onChange={time => handleTimeChange(start, time)}
          isInvalid={start.fieldState.invalid}
        />
        <TimeField
          label={t('entryEditor.end')}
          value={end.field.value}
          onChange={time => handleTimeChange(end, time)}
          isInvalid={end.fieldState.invalid}
        />
      </FieldRow>
      <FieldError error={start.fieldState.error ?? end.fieldState.error} />
      {(canEndNextDay(times) || endsNextDay.value) && (
        <View style={styles.switchRow}>
          <Text variant="rowTitle" style={styles.switchLabel}>
            {t('entryEditor.endsNextDay')}
          </Text>
          <Switch
            label={t('entryEditor.endsNextDay')}
            value={endsNextDay.value}
            onChange={endsNextDay.onChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  switchLabel: { flex: 1 },
});
