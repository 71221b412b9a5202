import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import { parseMinutes } from '../time/durationText';
import {
  createCheck,
  createLineSchema,
  createMultilineSchema,
  createRequiredLineSchema,
  dateSchema,
  idSchema,
} from '../validation/schemas';

const PLANNED_HOURS_STEP = 0.25;

const plannedHoursSchema = v.nullable(
  v.pipe(
    v.number('plannedHoursInvalid'),
    createCheck(
      hours => hours >= 0 && hours <= LIMITS.maxPlannedHours && hours % PLANNED_HOURS_STEP === 0,
      'plannedHoursInvalid',
    ),
  ),
);

function parsePlannedHours(text: string): number | null {
  return text.trim() === '' ? null : (parseMinutes(text) ?? NaN) / 60;
}

export const orderNumberSchema = createRequiredLineSchema(
  LIMITS.maxOrderNumberLength,
  'orderNumberInvalid',
  'orderNumberInvalid',
);

/** An operation whose position is its index in the order's list. */
export const operationInputSchema = v.object({
  id: idSchema,
  name: createRequiredLineSchema(
    LIMITS.maxOperationNameLength,
    'operationNameRequired',
    'operationNameTooLong',
  ),
  description: createMultilineSchema(LIMITS.maxDescriptionLength, 'descriptionTooLong'),
  plannedHours: plannedHoursSchema,
});

export type OperationInput = v.InferOutput<typeof operationInputSchema>;

/** An operation with its planned hours as typed. */
export const operationFormSchema = v.object({
  ...operationInputSchema.entries,
  plannedHours: v.pipe(v.string(), v.transform(parsePlannedHours), plannedHoursSchema),
});

export const orderDetailsSchema = v.object({
  title: createRequiredLineSchema(LIMITS.maxTitleLength, 'titleRequired', 'titleTooLong'),
  customerName: createRequiredLineSchema(
    LIMITS.maxCustomerLength,
    'customerRequired',
    'customerTooLong',
  ),
  customerPhone: v.pipe(
    createLineSchema(LIMITS.maxPhoneLength, 'phoneInvalid'),
    // A number copied from a contacts app can hold direction marks and typographic dashes.
    v.transform(text => text.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim()),
    v.regex(/^$|^(?=.*\d)[\d\s+()./\u2010-\u2015-]+$/, 'phoneInvalid'),
  ),
  siteAddress: createLineSchema(LIMITS.maxAddressLength, 'addressTooLong'),
  dueDate: v.nullable(dateSchema),
  notes: createMultilineSchema(LIMITS.maxNotesLength, 'notesTooLong'),
  assigneeName: createLineSchema(LIMITS.maxAssigneeLength, 'assigneeTooLong'),
});

export const orderFormSchema = v.object({
  ...orderDetailsSchema.entries,
  operations: v.pipe(
    v.array(operationInputSchema),
    v.nonEmpty('operationsRequired'),
    v.maxLength(LIMITS.maxOperationCount, 'tooManyOperations'),
  ),
});

export type OrderFormValues = v.InferInput<typeof orderFormSchema>;
