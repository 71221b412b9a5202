import * as v from 'valibot';
import { MAX_STORED_VALUE_BYTES } from '../../constants/limits';
import { exceedsByteCount } from '../../utils/text';
import { settingsSchema } from '../profile/profileSchemas';
import { reminderSchema } from '../reminders/reminderSchemas';
import { createCheck, createIntegerSchema, idSchema } from '../validation/schemas';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportFormat';
import { storedUtcTimestampSchema } from './storedTimestampSchemas';

const MAX_DAMAGED_KEY_LENGTH = 500;

export const profileSchema = v.object({
  id: idSchema,
  ...settingsSchema.entries,
  createdAt: storedUtcTimestampSchema,
  lastExportAt: v.nullable(storedUtcTimestampSchema),
  acknowledgedDamageCount: createIntegerSchema(0, Number.MAX_SAFE_INTEGER, 'valueInvalid'),
});

const damagedRecordSchema = v.object({
  key: v.pipe(v.string(), v.maxLength(MAX_DAMAGED_KEY_LENGTH)),
  text: v.pipe(
    v.string(),
    createCheck(text => !exceedsByteCount(text, MAX_STORED_VALUE_BYTES), 'storedValueTooLarge'),
  ),
});

/** What makes JSON a Craftslip export, of any version. */
export const exportHeaderSchema = v.object({
  format: v.literal(EXPORT_FORMAT),
  version: v.optional(v.unknown()),
});

/** Leaves the content of the orders unchecked, so that they can be validated in slices. */
export const exportEnvelopeSchema = v.strictObject({
  format: v.literal(EXPORT_FORMAT),
  version: v.literal(EXPORT_VERSION),
  exportedAt: storedUtcTimestampSchema,
  profile: profileSchema,
  reminders: v.array(reminderSchema),
  damagedRecords: v.array(damagedRecordSchema),
  orders: v.array(
    v.object({
      order: v.unknown(),
      entries: v.custom<unknown[]>(Array.isArray),
      signatures: v.unknown(),
    }),
  ),
});
