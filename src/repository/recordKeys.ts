// A storage key is `<prefix>/<record key>`. See docs/file-formats.md for the values.

export const PROFILE_KEY = 'profile';
export const TIMER_KEY = 'timer';
export const REMINDERS_KEY = 'reminders';

/** A write cannot remove keys in the same transaction, so it stores this; `load` removes them. */
const TOMBSTONE = 'null';

export function getOrderKey(orderId: string): string {
  return `order/${orderId}`;
}

/** One value per order and month keeps the size of a write independent of the history. */
export function getEntriesKey(orderId: string, month: string): string {
  return `entries/${orderId}/${month}`;
}

export function isEntriesKey(recordKey: string): boolean {
  return recordKey.startsWith('entries/');
}

export function getSignatureKey(orderId: string, signatureId: string): string {
  return `signature/${orderId}/${signatureId}`;
}

/** Where the text of a damaged record moves before its own key is written again. */
export function getDamagedKey(uniqueId: string, recordKey: string): string {
  return `damaged/${uniqueId}/${recordKey}`;
}

export function isTombstone([key, text]: readonly [string, string]): boolean {
  return text === TOMBSTONE && !key.startsWith('damaged/');
}
