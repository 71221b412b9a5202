import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResumeOutcome } from '../../domain/timer/timerActions';
import { useAppStore } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { selectTimer } from '../../store/selectors';
import {
  selectOperationName,
  selectTimerOrder,
  selectTimerStatus,
} from '../../store/timer/timerSelectors';
import { pauseTimer, resumeTimer, startTimer, stopTimer } from '../../store/timer/timerThunks';
import type { Result } from '../../types/result';
import type { TimerTarget } from '../../types/timer';
import { useSavedEntrySnackbar } from './useSavedEntrySnackbar';

export interface TimerControls {
  /** Asks to stop a timer on another operation first. Resumes a paused timer on `target`. */
  start(target: TimerTarget): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
  /** Asks to stop the order's timer, and resolves to `true` when the order has none any more. */
  requestStopForOrder(orderId: string): Promise<boolean>;
}

/** Reads the timer at each call, so the result is stable and no timer change renders the caller. */
export function useTimerControls(): TimerControls {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const { requestConfirmation, showError } = useFeedback();
  const showSavedEntry = useSavedEntrySnackbar();
  const navigation = useNavigation();

  return useMemo(() => {
    function showResult(result: Result<ResumeOutcome | void>, nextTarget?: TimerTarget) {
      if (!result.ok) {
        showError(result.error);
      } else if (result.value?.status === 'needsReview') {
        navigation.navigate('TimerReview', nextTarget && { nextTarget });
      } else if (result.value?.status === 'saved') {
        showSavedEntry(result.value.entry);
      }
    }

    function describeTimer(timer: TimerTarget) {
      return {
        operation: selectOperationName(getState(), timer),
        orderNumber: selectTimerOrder(getState())?.number ?? '',
      };
    }

    async function stop(nextTarget?: TimerTarget) {
      showResult(await dispatch(stopTimer(nextTarget)), nextTarget);
    }

    async function resume() {
      const timer = selectTimer(getState());
      if (timer) {
        const { orderId, operationId } = timer;
        showResult(await dispatch(resumeTimer()), { orderId, operationId });
      }
    }

    async function start(target: TimerTarget) {
      const timer = selectTimer(getState());
      if (!timer) {
        return showResult(await dispatch(startTimer(target)));
      }
      if (selectTimerStatus(getState(), target) !== 'stopped') {
        return resume();
      }
      const isConfirmed = await requestConfirmation({
        title: t('timer.switch.title'),
        message: t('timer.switch.message', {
          ...describeTimer(timer),
          nextOperation: selectOperationName(getState(), target),
        }),
        confirmLabel: t('timer.switch.confirm'),
      });
      if (isConfirmed) {
        await stop(target);
      }
    }

    async function requestStopForOrder(orderId: string) {
      const timer = selectTimer(getState());
      if (timer?.orderId !== orderId) {
        return true;
      }
      const isConfirmed = await requestConfirmation({
        title: t('timer.stopFirst.title'),
        message: t('timer.stopFirst.message', describeTimer(timer)),
        confirmLabel: t('timer.stopFirst.confirm'),
      });
      if (isConfirmed) {
        await stop();
      }
      return selectTimer(getState()) === null;
    }

    return {
      start,
      pause: async () => showResult(await dispatch(pauseTimer())),
      resume,
      stop: () => stop(),
      requestStopForOrder,
    };
  }, [t, dispatch, getState, requestConfirmation, showError, showSavedEntry, navigation]);
}
