import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/** Returns a function that asks whether to discard a form's changes, and resolves with the answer. */
export function useDiscardQuestion() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();

  return () =>
    requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

/** Returns a sheet's `onClose`, which asks first while the sheet has unsaved changes. */
export function useConfirmedClose(hasUnsavedChanges: boolean, close: () => void) {
  const confirmDiscard = useDiscardQuestion();

  return async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      close();
    }
  };
}
