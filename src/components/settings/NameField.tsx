import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { personNameSchema } from '../../domain/profile/profileSchemas';
import { parseInput } from '../../domain/validation/parseInput';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { TextField } from '../ui/fields/TextField';
import { useUpdateSettings } from './useUpdateSettings';

/**
 * Saves when the field or the screen is left. Saving each keystroke would store the last letter
 * of a name that is being deleted.
 */
export function NameField({ storedName }: { storedName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const [draft, setDraft] = useState<string | null>(null);
  const parsed = parseInput(personNameSchema, draft ?? storedName);
  const errorCode = parsed.ok ? undefined : parsed.error.code;
  useUnsavedChangesGuard(errorCode !== undefined);

  const saveDraft = useCallback(async () => {
    if (draft !== null && !errorCode && (await updateSettings({ displayName: draft })).ok) {
      setDraft(current => (current === draft ? null : current));
    }
  }, [draft, errorCode, updateSettings]);

  useEffect(() => navigation.addListener('beforeRemove', saveDraft), [navigation, saveDraft]);

  return (
    <TextField
      label={t('settings.name')}
      icon="account-outline"
      value={draft ?? storedName}
      error={errorCode}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={setDraft}
      onBlur={saveDraft}
    />
  );
}
