import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { matchSuggestions } from '../../domain/suggestions/suggestions';
import { useSuggestions } from '../../hooks/useSuggestions';
import { selectEmployeeSuggestions } from '../../store/suggestions/suggestionSelectors';
import { FormTextField } from '../ui/fields/FormTextField';

export function EmployeeField({ control }: { control: Control<EntryFormValues> }) {
  const { t } = useTranslation();
  const suggestions = useSuggestions(selectEmployeeSuggestions);
  const name = useWatch({ control, name: 'employeeName' });

  return (
    <FormTextField
      control={control}
      name="employeeName"
      label={t('entryEditor.employee')}
      icon="account-hard-hat-outline"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      suggestions={matchSuggestions(suggestions, name)}
    />
  );
}
