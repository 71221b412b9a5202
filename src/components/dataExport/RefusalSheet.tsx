import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import type { AppError } from '../../types/result';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/sheets/ConfirmSheet';

interface RefusalSheetProps {
  error: AppError;
  /** Offered when `error` names a value in the file. */
  onRecover(): void;
  onRetry(): unknown;
  onClose(): void;
}

/** Says why a chosen file cannot be restored. */
export function RefusalSheet({ error, onRecover, onRetry, onClose }: RefusalSheetProps) {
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
      {error.record && (
        <Banner
          icon="database-check-outline"
          message={t('dataExport.restore.refusal.recoveryMessage')}
          action={{ label: t('dataExport.restore.refusal.recover'), onPress: onRecover }}
        />
      )}
    </ConfirmSheet>
  );
}
