import type { OrderAggregate } from './order';
import type { Profile } from './profile';
import type { Reminder } from './reminder';
import type { RunningTimer } from './timer';

/** A stored value that could not be read. Its text is kept and exported. */
export interface DamagedRecord {
  key: string;
  text: string;
}

/** Everything that the app stores. */
export interface AppData {
  /** `null` until Welcome is finished. */
  profile: Profile | null;
  /** Sorted by `compareOrders`. */
  orders: readonly OrderAggregate[];
  timer: RunningTimer | null;
  reminders: readonly Reminder[];
  damagedRecords: readonly DamagedRecord[];
}

/** The effect of one user action. It is stored completely or not at all. */
export interface DataChange {
  profile?: Profile;
  savedOrders?: readonly OrderAggregate[];
  deletedOrderIds?: readonly string[];
  timer?: RunningTimer | null;
  reminders?: readonly Reminder[];
}

export type StorageErrorCode =
  | 'writeFailed'
  | 'storedValueTooLarge'
  | 'tooManyStoredValues'
  | 'storageUnreadable'
  | 'storageFromNewerVersion';
