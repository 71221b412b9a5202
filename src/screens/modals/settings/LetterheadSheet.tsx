import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/ui/fields/FormTextField';
import { SettingsFormSheet, type SettingSheetProps } from './SettingsFormSheet';

export function LetterheadSheet(props: SettingSheetProps) {
  const { t } = useTranslation();
  return (
    <SettingsFormSheet
      {...props}
      title={t('settings.letterhead.title')}
      message={t('settings.letterhead.message')}
      renderFields={(control, submitForm) => (
        <>
          <FormTextField
            control={control}
            name="businessName"
            label={t('settings.letterhead.businessName')}
            icon="domain"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="businessContact"
            label={t('settings.letterhead.businessContact')}
            hint={t('settings.letterhead.contactHint')}
            icon="card-account-phone-outline"
            autoCorrect={false}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    />
  );
}
