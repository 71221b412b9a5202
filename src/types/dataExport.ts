import type { DamagedRecord } from './appData';
import type { OrderRecords } from './order';
import type { Profile } from './profile';
import type { Reminder } from './reminder';
import type { UtcTimestamp } from './time';

/** The content of an export file: all stored data but the running timer. */
export interface DataExport {
  exportedAt: UtcTimestamp;
  profile: Profile;
  reminders: readonly Reminder[];
  damagedRecords: readonly DamagedRecord[];
  orders: readonly OrderRecords[];
}

export type DataExportErrorCode =
  | 'notAnExport'
  | 'transferFileInsteadOfExport'
  | 'exportFromNewerVersion'
  | 'exportDamaged'
  | 'exportFileTooLarge'
  | 'dataTooLargeForExport'
  | 'exportNotSaved'
  | 'referenceUnknown'
  | 'durationMismatch'
  | 'restoreDiscardsTimer'
  | 'cachedFilesNotRemoved';
