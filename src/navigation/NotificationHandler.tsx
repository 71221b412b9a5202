import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSavedEntrySnackbar } from '../components/timer/useSavedEntrySnackbar';
import { useOpenSheetIds } from '../components/ui/sheets/SheetHost';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useFeedback } from '../hooks/useFeedback';
import { useOnForeground } from '../hooks/useOnForeground';
import { takeNotificationDestination } from '../store/notifications/notificationEvents';
import { selectNotificationDestination } from '../store/notifications/notificationsSlice';
import { syncNotifications } from '../store/notifications/syncNotifications';
import { usePushOrder } from './usePushOrder';

/** Shows what a press on a notification asked for, and re-reads the permission in the foreground. */
export function NotificationHandler() {
  const { showError } = useFeedback();
  const showSavedEntry = useSavedEntrySnackbar();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const pushOrder = usePushOrder();
  const waitingDestination = useAppSelector(selectNotificationDestination);
  // An open sheet may hold typed text, and would stay above the next screen.
  const hasOpenSheet = useOpenSheetIds().length > 0;

  useOnForeground(() => dispatch(syncNotifications()));

  useEffect(() => {
    const destination =
      waitingDestination && !hasOpenSheet ? dispatch(takeNotificationDestination()) : null;
    switch (destination?.type) {
      case 'order':
        pushOrder(destination.orderId);
        break;
      case 'savedEntry':
        pushOrder(destination.entry.orderId);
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
