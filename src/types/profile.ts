import type { UtcTimestamp } from './time';

export type Role = 'office' | 'employee';

export type RoundingMin = 0 | 5 | 15;

export type Language = 'en' | 'de';

/** `comma` writes `1.50` between commas; `semicolon` writes `1,50` between semicolons. */
export type CsvFormat = 'comma' | 'semicolon';

export interface Profile {
  /** Also identifies this device in `WorkOrder.originDeviceId`. */
  id: string;
  role: Role;
  displayName: string;
  defaultBreakMin: number;
  roundingMin: RoundingMin;
  reportEmail: string | null;
  businessName: string;
  businessContact: string;
  orderNumberPrefix: string;
  nextOrderNumber: number;
  /** `null` follows the device's decimal separator. */
  csvFormat: CsvFormat | null;
  /** `null` follows the device's language. */
  language: Language | null;
  createdAt: UtcTimestamp;
  lastExportAt: UtcTimestamp | null;
  /** The number of damaged records when the user last dismissed the notice about them. */
  acknowledgedDamageCount: number;
}

export type ProfileErrorCode =
  | 'roleRequired'
  | 'nameRequired'
  | 'nameTooLong'
  | 'emailInvalid'
  | 'defaultBreakInvalid'
  | 'businessNameTooLong'
  | 'businessContactTooLong'
  | 'orderNumberPrefixInvalid'
  | 'nextOrderNumberInvalid'
  | 'nextOrderNumberTooLow';
