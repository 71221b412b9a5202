import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import type { AppError } from '../../types/result';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/sheets/ConfirmSheet';

interface RefusalSheetProps {
  error: AppError;
  onRetry(): unknown;
  onClose(): void;
}

/** Says why a chosen file cannot be restored. */
export function RefusalSheet({ error, onRetry, onClose }: RefusalSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible
      title={t('dataExport.restore.refusal.title')}
      message={t('dataExport.restore.refusal.message')}
      confirmLabel={t('dataExport.restore.refusal.retry')}
      onConfirm={onRetry}
      onClose={onClose}
    >
      <Banner
        tone="error"
        title={error.record && t('dataExport.restore.refusal.damagedValue')}
        message={describeError(t, error)}
      />
    </ConfirmSheet>
  );
}
