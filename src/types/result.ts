import type { StorageErrorCode } from './appData';
import type { DataExportErrorCode } from './dataExport';
import type { OrderErrorCode } from './order';
import type { PdfErrorCode } from './pdf';
import type { ProfileErrorCode } from './profile';
import type { ReminderErrorCode } from './reminder';
import type { SignatureErrorCode } from './signature';
import type { EntryErrorCode } from './timeEntry';
import type { TimerErrorCode } from './timer';
import type { TransferErrorCode } from './transfer';

/** Each code has a message under `errors` in the translations. */
export type ErrorCode =
  | DataExportErrorCode
  | EntryErrorCode
  | OrderErrorCode
  | PdfErrorCode
  | ProfileErrorCode
  | ReminderErrorCode
  | SignatureErrorCode
  | StorageErrorCode
  | TimerErrorCode
  | TransferErrorCode;

/** A record in an imported file. */
export interface RecordLocation {
  type: 'order' | 'operation' | 'entry' | 'signature' | 'reminder' | 'profile' | 'file';
  /** Zero-based; absent when the file holds one record of this type. */
  index?: number;
}

/** A refusal or failure that the user is told about. */
export interface AppError {
  code: ErrorCode;
  /** The form field or file field that caused the error. */
  field?: string;
  record?: RecordLocation;
  /** Values that the message interpolates. */
  params?: Record<string, string | number>;
}

export type Failure = { ok: false; error: AppError };

export type Result<Value = void> = { ok: true; value: Value } | Failure;
