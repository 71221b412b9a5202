import { BYTES_PER_MEGABYTE, LIMITS } from '../../constants/limits';
import type { IsoDate } from '../../types/time';

export const EXPORT_FORMAT = 'craftslip-export';

/** Independent of the storage's `schemaVersion`. Raise it when a record gains or loses a field. */
export const EXPORT_VERSION = 1;

export const MAX_EXPORT_FILE_BYTES = LIMITS.maxExportFileMegabytes * BYTES_PER_MEGABYTE;

export function getExportFileName(date: IsoDate): string {
  return `${EXPORT_FORMAT}-${date}.json`;
}
