import { useTranslation } from 'react-i18next';
import { toReminderListItem } from '../../domain/reminders/reminderList';
import { useAppDispatch, useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectNotificationStatus } from '../../store/notifications/notificationsSlice';
import { openNotificationSettings } from '../../store/notifications/permissionThunks';
import type { Reminder } from '../../types/reminder';

/** Returns a function that says when a saved reminder will arrive, or why it will not. */
export function useConfirmReminderSaved() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { clock } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return (reminder: Reminder): void => {
    const problem = selectNotificationStatus(store.getState()).problems[reminder.id];
    if (!problem) {
      const { occurrence } = toReminderListItem(reminder, problem, clock.getEpochMs(), clock);
      showSnackbar(t('reminders.scheduled', { when: formatTimestamp(occurrence) }));
      return;
    }
    const settingsAction = {
      label: t('reminders.allow'),
      onPress: () => dispatch(openNotificationSettings()),
    };
    showSnackbar(
      t(`reminders.savedButOff.${problem}`),
      problem === 'blocked' ? settingsAction : undefined,
    );
  };
}
