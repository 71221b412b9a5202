import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/ui/fields/FormTextField';
import { SettingsFormSheet, type SettingSheetProps } from './SettingsFormSheet';

export function ReportRecipientSheet(props: SettingSheetProps) {
  const { t } = useTranslation();
  return (
    <SettingsFormSheet
      {...props}
      title={t('settings.reportRecipient.title')}
      message={t('settings.reportRecipient.message')}
      renderFields={(control, submitForm) => (
        <FormTextField
          control={control}
          name="reportEmail"
          label={t('settings.reportRecipient.fieldLabel')}
          placeholder={t('settings.reportRecipient.placeholder')}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    />
  );
}
