import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import {
  createCheck,
  createIntegerSchema,
  createLineSchema,
  createRequiredLineSchema,
} from '../validation/schemas';

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>]+\.[^\s@,;<>.]+$/;
const MAX_EMAIL_LENGTH = 254;

export const personNameSchema = createRequiredLineSchema(
  LIMITS.maxNameLength,
  'nameRequired',
  'nameTooLong',
);

export const roundingSchema = v.picklist([0, 5, 15]);

/** Empty text becomes `null`. */
export const optionalEmailSchema = v.pipe(
  v.nullable(createLineSchema(MAX_EMAIL_LENGTH, 'emailInvalid')),
  createCheck(text => !text || EMAIL_PATTERN.test(text), 'emailInvalid'),
  v.transform(text => text || null),
);

export const settingsSchema = v.object({
  role: v.picklist(['office', 'employee'], 'roleRequired'),
  displayName: personNameSchema,
  defaultBreakMin: createIntegerSchema(0, LIMITS.maxDefaultBreakMinutes, 'defaultBreakInvalid'),
  roundingMin: roundingSchema,
  reportEmail: optionalEmailSchema,
  businessName: createLineSchema(LIMITS.maxBusinessNameLength, 'businessNameTooLong'),
  businessContact: createLineSchema(LIMITS.maxBusinessContactLength, 'businessContactTooLong'),
  orderNumberPrefix: createLineSchema(
    LIMITS.maxOrderNumberPrefixLength,
    'orderNumberPrefixInvalid',
  ),
  nextOrderNumber: createIntegerSchema(1, LIMITS.maxOrderNumber, 'nextOrderNumberInvalid'),
  csvFormat: v.nullable(v.picklist(['comma', 'semicolon'])),
  language: v.nullable(v.picklist(['en', 'de'])),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const welcomeSchema = v.pick(settingsSchema, ['role', 'displayName']);

export type WelcomeInput = v.InferInput<typeof welcomeSchema>;
