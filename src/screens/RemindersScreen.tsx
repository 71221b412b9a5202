import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { ReminderBanner } from '../components/reminders/ReminderBanner';
import { ReminderCard } from '../components/reminders/ReminderCard';
import { useDeleteReminder } from '../components/reminders/useDeleteReminder';
import { Fab, FAB_CLEARANCE } from '../components/ui/Fab';
import { Screen } from '../components/ui/layout/Screen';
import { compareReminderListItems, toReminderListItem } from '../domain/reminders/reminderList';
import { MS_PER_MINUTE } from '../domain/time/calendar';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useClockValue } from '../hooks/useClockValue';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../hooks/useServices';
import { selectNotificationStatus } from '../store/notifications/notificationsSlice';
import { setReminderEnabled } from '../store/reminders/reminderThunks';
import { selectReminders } from '../store/selectors';
import { spacing } from '../theme/metrics';

export function RemindersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const deleteReminder = useDeleteReminder();
  const { clock } = useServices();
  const reminders = useAppSelector(selectReminders);
  const { access, problems } = useAppSelector(selectNotificationStatus);
  const epochMs = useClockValue(MS_PER_MINUTE, nowMs => nowMs - (nowMs % MS_PER_MINUTE));

  const items = reminders
    .map(reminder => toReminderListItem(reminder, problems[reminder.id], epochMs, clock))
    .sort(compareReminderListItems);
  const addAction = {
    label: t('reminders.add'),
    onPress: () => navigation.navigate('ReminderEditor'),
  };

  if (items.length === 0) {
    return (
      <Screen title={t('common.tabs.reminders')} contentStyle={styles.empty}>
        <EmptyState
          icon="bell-outline"
          title={t('reminders.emptyTitle')}
          message={t('reminders.emptyMessage')}
          action={{ ...addAction, icon: 'plus' }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.tabs.reminders')} isScrollable={false} fab={<Fab {...addAction} />}>
      <FlatList
        data={items}
        keyExtractor={({ reminder }) => reminder.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ReminderBanner items={items} hasExactAlarms={access.hasExactAlarms} />
        }
        renderItem={({ item }) => (
          <ReminderCard
            item={item}
            onPress={() => navigation.navigate('ReminderEditor', { reminderId: item.reminder.id })}
            onEnabledChange={isEnabled =>
              runAction(dispatch(setReminderEnabled(item.reminder.id, isEnabled)))
            }
            onDelete={() => deleteReminder(item.reminder)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: FAB_CLEARANCE },
});
