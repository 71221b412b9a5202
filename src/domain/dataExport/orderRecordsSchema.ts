import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import { ORDER_STATUSES } from '../../constants/orderStatuses';
import { breakSchema, entryNoteSchema, revisionSchema } from '../entries/entrySchemas';
import { materialSchema } from '../entries/materials';
import {
  operationInputSchema,
  orderDetailsSchema,
  orderNumberSchema,
} from '../orders/orderSchemas';
import { personNameSchema, roundingSchema, settingsSchema } from '../profile/profileSchemas';
import { signatureContentSchema } from '../signatures/signatureSchema';
import { createIntegerSchema, idSchema } from '../validation/schemas';
import { storedLocalTimestampSchema, storedUtcTimestampSchema } from './storedTimestampSchemas';

const optionalTimestampSchema = v.nullable(storedUtcTimestampSchema);

const statusSchema = v.picklist(ORDER_STATUSES);

/** The editor's limits on operations do not apply: imports add some, and a recovered order can have none. */
export const orderSchema = v.object({
  id: idSchema,
  number: orderNumberSchema,
  status: statusSchema,
  ...orderDetailsSchema.entries,
  operations: v.array(v.object({ ...operationInputSchema.entries, position: v.number() })),
  originDeviceId: v.nullable(idSchema),
  businessName: settingsSchema.entries.businessName,
  businessContact: settingsSchema.entries.businessContact,
  createdAt: storedUtcTimestampSchema,
  updatedAt: storedUtcTimestampSchema,
  completion: v.nullable(
    v.object({ doneAt: storedUtcTimestampSchema, sentAt: optionalTimestampSchema }),
  ),
  importedDoneAt: optionalTimestampSchema,
  lastInvoicing: v.nullable(
    v.object({ invoicedAt: storedUtcTimestampSchema, previousStatus: statusSchema }),
  ),
  statusBeforeArchive: v.nullable(statusSchema),
  entryDeletions: v.array(
    v.object({
      entryId: idSchema,
      isOwnEntry: v.boolean(),
      wasEntrySent: v.boolean(),
      sentAt: optionalTimestampSchema,
    }),
  ),
});

/** Admits the differences that an adjustment holds. `findEntryError` narrows it for other entries. */
export const entrySchema = v.object({
  id: idSchema,
  orderId: v.string(),
  operationId: v.string(),
  employeeName: personNameSchema,
  start: storedLocalTimestampSchema,
  end: v.nullable(storedLocalTimestampSchema),
  breakMin: breakSchema,
  manualMinutes: v.nullable(
    createIntegerSchema(-LIMITS.maxEntryMinutes, LIMITS.maxEntryMinutes, 'durationInvalid'),
  ),
  roundingMin: roundingSchema,
  note: entryNoteSchema,
  materials: v.array(
    v.object({ ...materialSchema.entries, quantity: v.pipe(v.number(), v.finite()) }),
  ),
  durationMin: v.number(),
  source: v.picklist(['timer', 'manual', 'imported']),
  revision: revisionSchema,
  createdAt: storedUtcTimestampSchema,
  sentAt: optionalTimestampSchema,
  wasSent: v.boolean(),
  invoicedAt: optionalTimestampSchema,
  adjustedEntryId: v.nullable(v.string()),
  hasAdjustments: v.boolean(),
});

export const signatureSchema = v.object({
  ...signatureContentSchema.entries,
  isImported: v.boolean(),
  sentAt: optionalTimestampSchema,
});

/** Validates each field alone. `findOrderError` checks how the records relate. */
export const orderRecordsSchema = v.object({
  order: orderSchema,
  entries: v.array(entrySchema),
  signatures: v.array(signatureSchema),
});
