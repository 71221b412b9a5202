import * as v from 'valibot';
import type { ErrorCode } from '../../types/result';
import { cleanMultiline, cleanSingleLine, countCodePoints } from '../../utils/text';
import { isValidDate } from '../time/calendar';
import { isIsoTimestamp, normalizeUtcTimestamp } from '../time/importedTimestamp';

// The message of every validation is an `ErrorCode`, which the interface translates.

export function createCheck<Value>(isValid: (value: Value) => boolean, code: ErrorCode) {
  return v.check<Value, ErrorCode>(isValid, code);
}

function createLengthCheck(maxLength: number, code: ErrorCode) {
  return createCheck<string>(
    text => text.length <= maxLength || countCodePoints(text) <= maxLength,
    code,
  );
}

export function createLineSchema(maxLength: number, tooLongCode: ErrorCode) {
  return v.pipe(
    v.string(),
    v.transform(cleanSingleLine),
    createLengthCheck(maxLength, tooLongCode),
  );
}

export function createRequiredLineSchema(
  maxLength: number,
  requiredCode: ErrorCode,
  tooLongCode: ErrorCode,
) {
  return v.pipe(createLineSchema(maxLength, tooLongCode), v.nonEmpty(requiredCode));
}

export function createMultilineSchema(maxLength: number, tooLongCode: ErrorCode) {
  return v.pipe(v.string(), v.transform(cleanMultiline), createLengthCheck(maxLength, tooLongCode));
}

export function createIntegerSchema(min: number, max: number, code: ErrorCode) {
  return v.custom<number>(
    value => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
    code,
  );
}

/** Parses typed digits. Empty text is 0; any other text is `NaN`, which number schemas refuse. */
export function parseDigits(text: string): number {
  return /^\d*$/.test(text.trim()) ? Number(text) : NaN;
}

export const idSchema = v.pipe(v.string('idInvalid'), v.uuid('idInvalid'), v.toLowerCase());

export const dateSchema = v.pipe(v.string('dateInvalid'), createCheck(isValidDate, 'dateInvalid'));

export const timeOfDaySchema = v.pipe(v.string('timeInvalid'), v.isoTime('timeInvalid'));

export const isoTimestampSchema = v.pipe(
  v.string('dateInvalid'),
  createCheck(isIsoTimestamp, 'dateInvalid'),
);

/** A `LocalTimestamp` exactly as the app writes it. */
export const localTimestampSchema = v.pipe(
  isoTimestampSchema,
  v.regex(/^.{10}T\d\d:\d\d:\d\d[+-]\d\d:\d\d$/, 'dateInvalid'),
);

/** Any instant with an offset or `Z`, converted to a `UtcTimestamp`. */
export const utcTimestampSchema = v.pipe(isoTimestampSchema, v.transform(normalizeUtcTimestamp));
