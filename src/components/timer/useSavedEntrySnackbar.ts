import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../domain/time/durationText';
import { useAppStore } from '../../hooks/useAppStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectOperationName } from '../../store/timer/timerSelectors';
import type { TimeEntry } from '../../types/timeEntry';

/** Returns a function that confirms a stopped timer's entry, and offers to open it. */
export function useSavedEntrySnackbar() {
  const { t } = useTranslation();
  const { getState } = useAppStore();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  return useCallback(
    (entry: TimeEntry): void => {
      const operation = selectOperationName(getState(), entry);
      showSnackbar(t('timer.saved', { operation, duration: formatMinutes(entry.durationMin) }), {
        label: t('timer.addDetails'),
        onPress: () =>
          navigation.navigate('EntryEditor', {
            orderId: entry.orderId,
            entryId: entry.id,
            shouldRevealDetails: true,
          }),
      });
    },
    [t, getState, navigation, showSnackbar],
  );
}
