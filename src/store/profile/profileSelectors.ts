import { allocateOrderNumber } from '../../domain/orders/orderNumber';
import type { Profile } from '../../types/profile';
import type { RootState } from '../storeTypes';

/** Returns the number that the next order gets under the prefix and counter of `profile`. */
export const selectNextOrderNumber = ({ data }: RootState, profile: Profile) =>
  allocateOrderNumber({ ...data, profile }).number;
