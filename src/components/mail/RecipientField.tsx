import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui/fields/TextField';

interface RecipientFieldProps {
  control: Control<{ recipient: string | null }>;
  placeholder: string;
}

export function RecipientField({ control, placeholder }: RecipientFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'recipient' });
  return (
    <TextField
      ref={field.ref}
      label={t('sendTimes.recipient')}
      placeholder={placeholder}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error}
    />
  );
}
