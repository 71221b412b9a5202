import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui/sheets/ConfirmSheet';
import {
  settingsFormSchema,
  toSettingsFormValues,
  type SettingsFormOutput,
  type SettingsFormValues,
} from '../../../domain/profile/settingsForm';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useConfirmedClose } from '../../../hooks/useConfirmedClose';
import { useFeedback } from '../../../hooks/useFeedback';
import { describeError } from '../../../i18n/describeError';
import { updateSettings } from '../../../store/profile/profileThunks';
import type { Profile } from '../../../types/profile';

export type SettingsControl = Control<SettingsFormValues, unknown, SettingsFormOutput>;

export interface SettingSheetProps {
  profile: Profile;
  onClose(): void;
}

interface SettingsFormSheetProps extends SettingSheetProps {
  title: string;
  message: string;
  renderFields(control: SettingsControl, submitForm: () => void): ReactNode;
}

/** Mount it only while it is open, so that it starts from the stored values. */
export function SettingsFormSheet({
  profile,
  onClose,
  renderFields,
  ...headingProps
}: SettingsFormSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm({
    resolver: valibotResolver(settingsFormSchema),
    defaultValues: toSettingsFormValues(profile),
  });
  const handleClose = useConfirmedClose(isDirty, onClose);

  const submitForm = handleSubmit(async settings => {
    const result = await dispatch(updateSettings(settings));
    if (result.ok) {
      onClose();
    } else if (result.error.field === 'nextOrderNumber') {
      setError('nextOrderNumber', { message: describeError(t, result.error) });
    } else {
      showError(result.error);
    }
  });

  return (
    <ConfirmSheet
      {...headingProps}
      isVisible
      confirmLabel={t('common.save')}
      onConfirm={submitForm}
      onClose={handleClose}
    >
      {renderFields(control, () => submitForm())}
    </ConfirmSheet>
  );
}
