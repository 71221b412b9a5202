import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { useSnackbar } from '../../hooks/useSnackbar';
import { deleteReminder, restoreReminder } from '../../store/reminders/reminderThunks';
import type { Reminder } from '../../types/reminder';
import type { Result } from '../../types/result';

/** Returns a function that deletes a reminder and offers to undo it. */
export function useDeleteReminder() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();

  return async (reminder: Reminder): Promise<Result> => {
    const result = await runAction(dispatch(deleteReminder(reminder.id)));
    if (result.ok) {
      showSnackbar(t('reminders.deleted'), {
        label: t('common.undo'),
        onPress: () => runAction(dispatch(restoreReminder(reminder))),
      });
    }
    return result;
  };
}
