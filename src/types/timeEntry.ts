import type { RoundingMin } from './profile';
import type { LocalTimestamp, UtcTimestamp } from './time';

export type EntrySource = 'timer' | 'manual' | 'imported';

export interface Material {
  name: string;
  /** Up to three decimal places. Negative only in an adjustment. */
  quantity: number;
  unit: string;
}

/** The fields that determine an entry's duration. */
export interface EntryTimes {
  start: LocalTimestamp;
  /** `null` for a duration-only entry. */
  end: LocalTimestamp | null;
  breakMin: number;
  manualMinutes: number | null;
  roundingMin: RoundingMin;
}

/** The fields that are identical on the recording and the importing device. */
export interface EntryContent extends EntryTimes {
  operationId: string;
  employeeName: string;
  note: string;
  materials: readonly Material[];
}

export interface TimeEntry extends EntryContent {
  id: string;
  orderId: string;
  /** `calculateDurationMinutes` of this entry, so that totals parse no dates. */
  durationMin: number;
  source: EntrySource;
  /** 0 until the recording device edits the entry. */
  revision: number;
  createdAt: UtcTimestamp;
  /** Cleared by an edit. */
  sentAt: UtcTimestamp | null;
  /** True once any revision was sent, which makes a later edit a correction. */
  wasSent: boolean;
  invoicedAt: UtcTimestamp | null;
  /** Set on an adjustment: the invoiced entry whose correction it records. */
  adjustedEntryId: string | null;
  /** True when adjustments refer to this entry, whose own times are therefore outdated. */
  hasAdjustments: boolean;
}

/** Remembers a deleted entry, so that importing an old file does not add it again. */
export interface EntryDeletion {
  entryId: string;
  /** Only deletions of entries recorded on this device travel in a times file. */
  isOwnEntry: boolean;
  wasEntrySent: boolean;
  sentAt: UtcTimestamp | null;
}

export type EntryErrorCode =
  | 'entryNotFound'
  | 'entryReadOnly'
  | 'operationRequired'
  | 'dateInvalid'
  | 'timeInvalid'
  | 'timeDoesNotExist'
  | 'endNotAfterStart'
  | 'breakInvalid'
  | 'breakTooLong'
  | 'durationInvalid'
  | 'durationTooLong'
  | 'entryOverlaps'
  | 'entryOverlapsTimer'
  | 'noteTooLong'
  | 'tooManyMaterials'
  | 'materialNameRequired'
  | 'materialNameTooLong'
  | 'quantityInvalid'
  | 'quantityAmbiguous'
  | 'unitTooLong';
