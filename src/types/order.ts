import type { Signature } from './signature';
import type { IsoDate, UtcTimestamp } from './time';
import type { EntryDeletion, TimeEntry } from './timeEntry';

export type OrderStatus =
  'draft' | 'handed_out' | 'received' | 'in_progress' | 'done' | 'invoiced' | 'archived';

export interface Operation {
  id: string;
  position: number;
  name: string;
  description: string;
  plannedHours: number | null;
}

/** The fields that the order editor changes. */
export interface OrderDetails {
  title: string;
  customerName: string;
  customerPhone: string;
  siteAddress: string;
  dueDate: IsoDate | null;
  notes: string;
  assigneeName: string;
}

/** What is needed to undo the last Mark invoiced. */
export interface Invoicing {
  invoicedAt: UtcTimestamp;
  previousStatus: OrderStatus;
}

/** The Mark done made on this device. */
export interface Completion {
  doneAt: UtcTimestamp;
  sentAt: UtcTimestamp | null;
}

export interface WorkOrder extends OrderDetails {
  id: string;
  number: string;
  status: OrderStatus;
  /** Sorted by `position`. */
  operations: readonly Operation[];
  /** `null` for an imported order, because transfer files do not identify a device. */
  originDeviceId: string | null;
  /** The letterhead carried in the order file. Empty for an order created on this device. */
  businessName: string;
  businessContact: string;
  createdAt: UtcTimestamp;
  /** The last change of the details or operations. Status changes do not affect it. */
  updatedAt: UtcTimestamp;
  completion: Completion | null;
  /** The latest `doneAt` of any imported times file, so that an old file has no effect. */
  importedDoneAt: UtcTimestamp | null;
  lastInvoicing: Invoicing | null;
  statusBeforeArchive: OrderStatus | null;
  entryDeletions: readonly EntryDeletion[];
}

/** An order with all records that belong to it. */
export interface OrderRecords {
  order: WorkOrder;
  /** Sorted by `start`. */
  entries: readonly TimeEntry[];
  /** Sorted by `signedAt`. */
  signatures: readonly Signature[];
}

/** Totals derived from `OrderRecords`. They are never stored. */
export interface OrderSummary {
  /** `null` when no operation has planned hours. */
  plannedMinutes: number | null;
  recordedMinutes: number;
  uninvoicedMinutes: number;
  /** True when this device recorded any of the entries. */
  hasOwnEntries: boolean;
  unsentMinutes: number;
  unsentEntryCount: number;
  /** Unsent entries, deletions, signatures and Mark done. */
  unsentChangeCount: number;
  /** The day on which the latest entry ends; `null` without entries. */
  lastEntryDate: IsoDate | null;
  /** No entry ends more minutes after its start than this. */
  maxSpanMinutes: number;
}

export interface OrderAggregate extends OrderRecords {
  summary: OrderSummary;
}

export type OrderErrorCode =
  | 'orderNotFound'
  | 'orderNumberInvalid'
  | 'titleRequired'
  | 'titleTooLong'
  | 'customerRequired'
  | 'customerTooLong'
  | 'phoneInvalid'
  | 'addressTooLong'
  | 'notesTooLong'
  | 'assigneeTooLong'
  | 'operationsRequired'
  | 'tooManyOperations'
  | 'operationNameRequired'
  | 'operationNameTooLong'
  | 'descriptionTooLong'
  | 'plannedHoursInvalid'
  | 'operationHasEntries'
  | 'operationHasTimer'
  | 'orderClosed'
  | 'orderHasTimer'
  | 'statusChangeNotAllowed';
