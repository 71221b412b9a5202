import * as v from 'valibot';
import { isValidDate } from '../time/calendar';

// An export holds up to five timestamps per entry, each exactly as the app writes it. The schemas
// for typed and imported timestamps accept more forms, and take several times as long.

const DATE_TIME = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d`;

function createTimestampSchema(pattern: RegExp) {
  const hasExistingDay = (text: string) =>
    text.slice(8, 10) <= '28' || isValidDate(text.slice(0, 10));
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
