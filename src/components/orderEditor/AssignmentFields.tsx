import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderFormValues } from '../../domain/orders/orderSchemas';
import { matchSuggestions } from '../../domain/suggestions/suggestions';
import { useSuggestions } from '../../hooks/useSuggestions';
import { selectEmployeeSuggestions } from '../../store/suggestions/suggestionSelectors';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { DateField } from '../ui/fields/DateField';
import { FormTextField } from '../ui/fields/FormTextField';
import { getNextFieldProps } from '../ui/fields/getNextFieldProps';

export function AssignmentFields({ form }: { form: UseFormReturn<OrderFormValues> }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const employees = useSuggestions(selectEmployeeSuggestions);
  const assigneeName = useWatch({ control, name: 'assigneeName' });

  return (
    <Card style={styles.card}>
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <DateField
            label={t('orderEditor.dueDate')}
            placeholder={t('orders.noDueDate')}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
            error={fieldState.error}
          />
        )}
      />
      <FormTextField
        control={control}
        name="assigneeName"
        label={t('orderEditor.assignee')}
        icon="account-hard-hat-outline"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={matchSuggestions(employees, assigneeName)}
        {...getNextFieldProps(() => setFocus('notes'))}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('orderEditor.notes')}
        placeholder={t('orderEditor.notesPlaceholder')}
        hint={t('orderEditor.notesHint')}
        multiline
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
