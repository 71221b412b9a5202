import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSheetIds } from '../components/ui/sheets/SheetHost';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useFeedback } from '../hooks/useFeedback';
import { useFormatters } from '../hooks/useFormatters';
import { useOnForeground } from '../hooks/useOnForeground';
import { selectNotificationDestination } from '../store/notifications/notificationsSlice';
import { takeNotificationDestination } from '../store/notifications/notificationEvents';
import { syncNotifications } from '../store/notifications/syncNotifications';
import { usePushOrder } from './usePushOrder';

/** Shows what a press on a notification asked for, and re-reads the permission in the foreground. */
export function NotificationHandler() {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { showError, showSnackbar } = useFeedback();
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
        if (destination.savedMinutes !== undefined) {
          const duration = formatHours(destination.savedMinutes);
          showSnackbar(t('notifications.timerSaved', { duration }));
        }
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
