import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui/sheets/ConfirmSheet';

interface SentQuestionSheetProps {
  message: string;
  /** Does not close the sheet, so that Yes can be pressed again after a failed write. */
  onConfirm(): unknown;
  onClose(): void;
}

/** Neither platform reports whether a mail was sent or a code was scanned, so the user is asked. */
export function SentQuestionSheet(props: SentQuestionSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      isVisible
      title={t('handOut.sentQuestion.title')}
      confirmLabel={t('common.yes')}
      cancelLabel={t('handOut.sentQuestion.no')}
    />
  );
}
