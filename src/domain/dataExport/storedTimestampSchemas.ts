import * as v from 'valibot';

// An export holds up to five timestamps per entry, each exactly as the app writes it. The schemas
// for typed and imported timestamps accept more forms, and take several times as long.

/** A time zone can move a date that `isValidDate` accepts into the year before or after its range. */
const YEAR = String.raw`(?:1899|19\d\d|2\d{3}|3000)`;
const DATE_TIME = String.raw`${YEAR}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d`;

function hasExistingDay(timestamp: string): boolean {
  const day = Number(timestamp.slice(8, 10));
  return day <= 28 || new Date(timestamp.slice(0, 10)).getUTCDate() === day;
}

function createTimestampSchema(pattern: RegExp) {
  return v.custom<string>(
    value => typeof value === 'string' && pattern.test(value) && hasExistingDay(value),
    'dateInvalid',
  );
}

export const storedLocalTimestampSchema = createTimestampSchema(
  new RegExp(String.raw`^${DATE_TIME}[+-][01]\d:[0-5]\d$`),
);

export const storedUtcTimestampSchema = createTimestampSchema(
  new RegExp(String.raw`^${DATE_TIME}\.\d{3}Z$`),
);
