import { findOrder } from '../domain/orders/orderAggregate';
import { requireProfile } from '../domain/plan';
import { countUnacknowledgedDamage } from '../domain/profile/damageNotice';
import type { RootState } from './storeTypes';

export const selectStartupStatus = (state: RootState) => state.startup.status;

export const selectProfile = (state: RootState) => state.data.profile;

export const selectHasProfile = (state: RootState) => selectProfile(state) !== null;

/** For thunks that run only after Welcome. */
export const selectRequiredProfile = (state: RootState) => requireProfile(state.data);

export const selectOrders = (state: RootState) => state.data.orders;

export const selectOrderById = (state: RootState, orderId: string) =>
  findOrder(state.data, orderId);

export const selectTimer = (state: RootState) => state.data.timer;

export const selectReminders = (state: RootState) => state.data.reminders;

export const selectUnacknowledgedDamageCount = ({ data }: RootState) =>
  countUnacknowledgedDamage(data);
