import { useTranslation } from 'react-i18next';
import type { ConfirmOptions } from '../../../hooks/useFeedback';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'footer'>, ConfirmOptions {
  /** Does not close the sheet. The button is busy while a returned promise is pending. */
  onConfirm(): unknown;
  isConfirmDisabled?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <ButtonRow>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={sheetProps.onClose}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    />
  );
}
