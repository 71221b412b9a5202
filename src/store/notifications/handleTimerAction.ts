import type { NotificationDestination, TimerActionPress } from '../../types/notification';
import type { TimerTarget } from '../../types/timer';
import { selectStartupStatus, selectTimer } from '../selectors';
import type { AppThunk } from '../storeTypes';
import { pauseTimer, resumeTimer, stopTimer } from '../timer/timerThunks';
import { setNotificationDestination } from './notificationsSlice';
import { getNotificationTranslator, syncNotifications } from './syncNotifications';

type ActionThunk = AppThunk<Promise<NotificationDestination | null>>;

function applyPause(): ActionThunk {
  return async dispatch => {
    const result = await dispatch(pauseTimer());
    return result.ok ? null : { type: 'error', error: result.error };
  };
}

function applyResume({ orderId, operationId }: TimerTarget): ActionThunk {
  return async dispatch => {
    const result = await dispatch(resumeTimer());
    if (!result.ok) {
      return { type: 'error', error: result.error };
    }
    return result.value.status === 'needsReview'
      ? { type: 'timerReview', nextTarget: { orderId, operationId } }
      : null;
  };
}

function applyStop(): ActionThunk {
  return async dispatch => {
    const result = await dispatch(stopTimer());
    if (!result.ok) {
      return { type: 'error', error: result.error };
    }
    return result.value.status === 'needsReview'
      ? { type: 'timerReview' }
      : { type: 'savedEntry', entry: result.value.entry };
  };
}

const ACTION_THUNKS = { pause: applyPause, resume: applyResume, stop: applyStop };

/** Pause and Resume do not open the app, so only a notification can say that they did not apply. */
function showActionAlert(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services, enqueueNotificationTask }) => {
    const t = getNotificationTranslator(getState().data, services);
    const text = { title: t('notifications.alertTitle'), body: t('notifications.alertBody') };
    return enqueueNotificationTask(() => services.timerNotifier.showAlert(text));
  };
}

/** Applies a button of the timer notification. One that belongs to an earlier timer does nothing. */
export function handleTimerAction({ action, entryId }: TimerActionPress): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const timer = selectTimer(getState());
    const destination =
      timer?.entryId === entryId ? await dispatch(ACTION_THUNKS[action](timer)) : null;
    if (destination) {
      dispatch(setNotificationDestination(destination));
    }
    await dispatch(syncNotifications());

    const needsAttention = destination !== null || selectStartupStatus(getState()) !== 'ready';
    if (needsAttention && action !== 'stop') {
      await dispatch(showActionAlert());
    }
  };
}
