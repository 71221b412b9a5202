import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { FieldRow } from '../../../components/ui/fields/FieldRow';
import { FormTextField } from '../../../components/ui/fields/FormTextField';
import { settingsFormSchema } from '../../../domain/profile/settingsForm';
import { parseInput } from '../../../domain/validation/parseInput';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectNextOrderNumber } from '../../../store/profile/profileSelectors';
import type { Profile } from '../../../types/profile';
import {
  SettingsFormSheet,
  type SettingsControl,
  type SettingSheetProps,
} from './SettingsFormSheet';

function NumberPreview({ control, profile }: { control: SettingsControl; profile: Profile }) {
  const { t } = useTranslation();
  const parsed = parseInput(settingsFormSchema, useWatch({ control }));
  const isValid = parsed.ok && parsed.value.nextOrderNumber >= profile.nextOrderNumber;
  const number = useAppSelector(
    state => isValid && selectNextOrderNumber(state, { ...profile, ...parsed.value }),
  );
  return number ? (
    <Banner icon="pound" message={t('settings.orderNumber.preview', { number })} />
  ) : null;
}

export function OrderNumberSheet(props: SettingSheetProps) {
  const { t } = useTranslation();
  return (
    <SettingsFormSheet
      {...props}
      title={t('settings.orderNumber.title')}
      message={t('settings.orderNumber.message')}
      renderFields={control => (
        <>
          <FieldRow>
            <FormTextField
              control={control}
              name="orderNumberPrefix"
              label={t('settings.orderNumber.prefix')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormTextField
              control={control}
              name="nextOrderNumber"
              label={t('settings.orderNumber.nextNumber')}
              inputMode="numeric"
              selectTextOnFocus
            />
          </FieldRow>
          <NumberPreview control={control} profile={props.profile} />
        </>
      )}
    />
  );
}
