import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReminderListItem, ReminderState } from '../../domain/reminders/reminderList';
import { useAppDispatch } from '../../hooks/useAppStore';
import {
  openAlarmSettings,
  openNotificationSettings,
} from '../../store/notifications/permissionThunks';
import { spacing } from '../../theme/metrics';
import { Banner } from '../ui/Banner';

interface ReminderBannerProps {
  items: readonly ReminderListItem[];
  hasExactAlarms: boolean;
}

function findCause({ items, hasExactAlarms }: ReminderBannerProps) {
  const hasState = (state: ReminderState) => items.some(item => item.state === state);
  if (hasState('blocked')) {
    return 'blocked';
  }
  if (hasState('limitReached')) {
    return 'limitReached';
  }
  return hasState('on') && !hasExactAlarms ? 'inexact' : null;
}

/** Explains the most serious reason why a reminder will not arrive on time. */
export function ReminderBanner(props: ReminderBannerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cause = findCause(props);
  const actions = {
    blocked: {
      label: t('common.openSettings'),
      onPress: () => dispatch(openNotificationSettings()),
    },
    limitReached: undefined,
    inexact: { label: t('reminders.inexact.action'), onPress: () => dispatch(openAlarmSettings()) },
  };

  if (cause === null) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        tone={cause === 'inexact' ? 'info' : 'warning'}
        title={t(`reminders.${cause}.title`)}
        message={t(`reminders.${cause}.message`)}
        action={actions[cause]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
