import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import { personNameSchema } from '../profile/profileSchemas';
import { parseMinutes } from '../time/durationText';
import {
  createIntegerSchema,
  createMultilineSchema,
  dateSchema,
  parseDigits,
  timeOfDaySchema,
} from '../validation/schemas';
import { materialListSchema } from './materials';

export const breakSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER, 'breakInvalid');

export const manualMinutesSchema = v.pipe(
  createIntegerSchema(1, Number.MAX_SAFE_INTEGER, 'durationInvalid'),
  v.maxValue(LIMITS.maxEntryMinutes, 'durationTooLong'),
);

export const entryNoteSchema = createMultilineSchema(LIMITS.maxEntryNoteLength, 'noteTooLong');

export const revisionSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER, 'valueInvalid');

/** The editor's time fields. Only those of the selected mode are validated. */
export const entryTimesFormSchema = v.variant('mode', [
  v.object({
    mode: v.literal('interval'),
    date: dateSchema,
    start: timeOfDaySchema,
    end: timeOfDaySchema,
    endsNextDay: v.boolean(),
    breakMin: v.pipe(v.string(), v.transform(parseDigits), breakSchema),
  }),
  v.object({
    mode: v.literal('duration'),
    date: dateSchema,
    manualMinutes: v.pipe(
      v.string(),
      v.transform(text => parseMinutes(text) ?? NaN),
      manualMinutesSchema,
    ),
  }),
]);

/** The editor's other fields. */
export const entryDetailsFormSchema = v.object({
  operationId: v.pipe(v.string('operationRequired'), v.nonEmpty('operationRequired')),
  employeeName: personNameSchema,
  note: entryNoteSchema,
  materials: materialListSchema,
});
