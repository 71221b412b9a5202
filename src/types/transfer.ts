import type { Operation, OrderDetails } from './order';
import type { RoundingMin } from './profile';
import type { SignatureContent } from './signature';
import type { Material } from './timeEntry';

export interface TransferOrder extends Omit<OrderDetails, 'customerPhone'> {
  id: string;
  number: string;
  updatedAt?: string;
  customerPhone?: string;
  businessName?: string;
  businessContact?: string;
}

export interface TransferEntry {
  id: string;
  operationId: string;
  employeeName: string;
  /** ISO 8601 with a numeric offset, `Z` or no offset, like `end`. */
  start: string;
  end: string | null;
  breakMin: number;
  manualMinutes: number | null;
  note: string;
  roundingMin?: RoundingMin;
  revision?: number;
  materials?: readonly Material[];
}

/** The content of a `.whorder` file or a QR code. */
export interface TransferPayload {
  v: 1;
  kind: 'order' | 'times';
  order: TransferOrder;
  operations: readonly Operation[];
  entries: readonly TransferEntry[];
  deletedEntryIds?: readonly string[];
  doneAt?: string;
  senderName?: string;
  signatures?: readonly SignatureContent[];
}

export type TransferErrorCode =
  | 'notAWorkOrder'
  | 'transferFileTooLarge'
  | 'tooManyFiles'
  | 'fileUnreadable'
  | 'fileEncodingInvalid'
  | 'timesForUnknownOrder'
  | 'valueInvalid'
  | 'idInvalid'
  | 'idDuplicated'
  | 'idOfOtherOrder'
  | 'operationUnknown'
  | 'endOrDurationRequired'
  | 'orderFileHasEntries'
  | 'mailFailed';

/** What left the phone, as it was at that moment. */
export interface TimesDraft {
  channel: 'mail' | 'code';
  payloads: TransferPayload[];
}
