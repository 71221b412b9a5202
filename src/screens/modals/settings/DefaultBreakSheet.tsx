import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/ui/fields/FormTextField';
import { SettingsFormSheet, type SettingSheetProps } from './SettingsFormSheet';

const COMMON_BREAK_MINUTES = ['0', '15', '30', '45', '60'];

export function DefaultBreakSheet(props: SettingSheetProps) {
  const { t } = useTranslation();
  return (
    <SettingsFormSheet
      {...props}
      title={t('settings.defaultBreak.title')}
      message={t('settings.defaultBreak.message')}
      renderFields={control => (
        <FormTextField
          control={control}
          name="defaultBreakMin"
          label={t('settings.defaultBreak.fieldLabel')}
          icon="coffee-outline"
          inputMode="numeric"
          selectTextOnFocus
          suggestions={COMMON_BREAK_MINUTES}
        />
      )}
    />
  );
}
