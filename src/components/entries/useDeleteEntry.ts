import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwnEntry } from '../../domain/entries/entryState';
import { getLocalDate } from '../../domain/time/timestamps';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useSnackbar } from '../../hooks/useSnackbar';
import { deleteEntry } from '../../store/entries/entryThunks';
import type { TimeEntry } from '../../types/timeEntry';

/** Returns a function that asks, deletes the entry, and resolves with whether it is gone. */
export function useDeleteEntry() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const { requestConfirmation } = useFeedback();
  const { formatDate, formatHours } = useFormatters();

  return useCallback(
    async (entry: TimeEntry): Promise<boolean> => {
      const sentences = [
        t('entryEditor.deletion.message', {
          duration: formatHours(entry.durationMin),
          name: entry.employeeName,
          date: formatDate(getLocalDate(entry.start)),
        }),
        entry.wasSent && t('entryEditor.deletion.sentMessage'),
        !isOwnEntry(entry) && t('entryEditor.deletion.importedMessage'),
      ];
      const isConfirmed = await requestConfirmation({
        title: t('entryEditor.deletion.title'),
        message: sentences.filter(Boolean).join(' '),
        confirmLabel: t('entryEditor.deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      const reference = { orderId: entry.orderId, entryId: entry.id };
      const result = await runAction(dispatch(deleteEntry(reference)));
      if (result.ok) {
        showSnackbar(t('entryEditor.deletion.done'));
      }
      return result.ok;
    },
    [dispatch, formatDate, formatHours, requestConfirmation, runAction, showSnackbar, t],
  );
}
