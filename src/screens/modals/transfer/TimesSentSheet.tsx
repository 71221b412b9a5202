import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { markSent } from '../../../store/transfer/transferThunks';
import type { TimesDraft } from '../../../types/transfer';
import { SentQuestionSheet } from './SentQuestionSheet';

interface TimesSentSheetProps {
  draft: TimesDraft;
  onSent(): void;
  onClose(): void;
}

export function TimesSentSheet({ draft, onSent, onClose }: TimesSentSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();

  async function handleConfirm() {
    const saved = await runAction(dispatch(markSent(draft.payloads)));
    if (saved.ok) {
      showSnackbar(t('sendTimes.markedSent'));
      onClose();
      onSent();
    }
  }

  return (
    <SentQuestionSheet
      message={t(`sendTimes.sentMessage.${draft.channel}`)}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
