import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui/fields/TextField';

export function RecipientField({ control }: { control: Control<{ recipient: string | null }> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'recipient' });
  return (
    <TextField
      ref={field.ref}
      label={t('sendTimes.recipient')}
      placeholder={t('sendTimes.recipientPlaceholder')}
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
