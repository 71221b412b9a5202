/** A calendar date, `2027-01-13`. */
export type IsoDate = string;

/** A 24-hour wall-clock time, `07:30`. */
export type TimeOfDay = string;

/** An instant with the wall-clock time and offset of where it occurred, `2027-01-13T07:30:00+01:00`. */
export type LocalTimestamp = string;

/** An instant in UTC, `2027-01-13T06:30:00.000Z`. */
export type UtcTimestamp = string;

/** Both dates are included. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export interface TimeZone {
  /** Returns the offset from UTC at `epochMs`; positive east of Greenwich. */
  getUtcOffsetMinutes(epochMs: number): number;
}
