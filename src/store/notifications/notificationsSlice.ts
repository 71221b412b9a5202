import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationAccess, NotificationDestination } from '../../types/notification';
import type { ReminderProblem } from '../../types/reminder';

export interface NotificationStatus {
  access: NotificationAccess;
  /** By the reminder's id. */
  problems: Record<string, ReminderProblem>;
}

interface NotificationsState {
  /** The result of the last synchronisation. */
  status: NotificationStatus;
  /** Waits here until navigation is ready. */
  destination: NotificationDestination | null;
}

const initialState: NotificationsState = {
  status: {
    access: { permission: 'undetermined', isReminderChannelBlocked: false, hasExactAlarms: true },
    problems: {},
  },
  destination: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    setNotificationStatus(state, action: PayloadAction<NotificationStatus>) {
      state.status = action.payload;
    },
    setNotificationDestination(state, action: PayloadAction<NotificationDestination | null>) {
      return { ...state, destination: action.payload };
    },
  },
  selectors: {
    selectNotificationStatus: state => state.status,
    selectNotificationDestination: state => state.destination,
  },
});

export const { setNotificationStatus, setNotificationDestination } = notificationsSlice.actions;
export const { selectNotificationStatus, selectNotificationDestination } =
  notificationsSlice.selectors;
