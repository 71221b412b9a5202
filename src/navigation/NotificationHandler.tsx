import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSheetIds } from '../components/ui/sheets/SheetHost';
import { formatMinutes } from '../domain/time/durationText';
import { useAppSelector, useAppStore } from '../hooks/useAppStore';
import { useFeedback } from '../hooks/useFeedback';
import { useOnForeground } from '../hooks/useOnForeground';
import { selectNotificationDestination } from '../store/notifications/notificationsSlice';
import { takeNotificationDestination } from '../store/notifications/notificationEvents';
import { syncNotifications } from '../store/notifications/syncNotifications';
import { selectOperationName } from '../store/timer/timerSelectors';
import type { TimeEntry } from '../types/timeEntry';
import { usePushOrder } from './usePushOrder';

/** Shows what a press on a notification asked for, and re-reads the permission in the foreground. */
export function NotificationHandler() {
  const { t } = useTranslation();
  const { showError, showSnackbar } = useFeedback();
  const { dispatch, getState } = useAppStore();
  const navigation = useNavigation();
  const pushOrder = usePushOrder();
  const waitingDestination = useAppSelector(selectNotificationDestination);
  // An open sheet may hold typed text, and would stay above the next screen.
  const hasOpenSheet = useOpenSheetIds().length > 0;

  function showSavedEntry(entry: TimeEntry) {
    const { id: entryId, orderId, durationMin } = entry;
    const operation = selectOperationName(getState(), entry);
    pushOrder(orderId);
    showSnackbar(t('timer.saved', { operation, duration: formatMinutes(durationMin) }), {
      label: t('timer.addDetails'),
      onPress: () => navigation.navigate('EntryEditor', { orderId, entryId }),
    });
  }

  useOnForeground(() => dispatch(syncNotifications()));

  useEffect(() => {
    const destination =
      waitingDestination && !hasOpenSheet ? dispatch(takeNotificationDestination()) : null;
    switch (destination?.type) {
      case 'order':
        pushOrder(destination.orderId);
        break;
      case 'savedEntry':
        showSavedEntry(destination.entry);
        break;
      case 'reminders':
        navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
        break;
      case 'timerReview':
        navigation.navigate(
          'TimerReview',
          destination.nextTarget && { nextTarget: destination.nextTarget },
        );
        break;
      case 'error':
        showError(destination.error);
        break;
    }
  });

  return null;
}
