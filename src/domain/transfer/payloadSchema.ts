import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import {
  breakSchema,
  entryNoteSchema,
  manualMinutesSchema,
  revisionSchema,
} from '../entries/entrySchemas';
import { materialListSchema } from '../entries/materials';
import {
  operationInputSchema,
  orderDetailsSchema,
  orderNumberSchema,
} from '../orders/orderSchemas';
import { personNameSchema, roundingSchema, settingsSchema } from '../profile/profileSchemas';
import { signatureContentSchema } from '../signatures/signatureSchema';
import { idSchema, isoTimestampSchema, utcTimestampSchema } from '../validation/schemas';

/** Reads `null` like an absent field. */
function createOptionalSchema<Schema extends v.GenericSchema>(schema: Schema) {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform(value => (value ?? undefined) as v.InferOutput<Schema> | undefined),
    ),
  );
}

const detailSchemas = orderDetailsSchema.entries;
const operationSchemas = operationInputSchema.entries;

const orderSchema = v.object({
  id: idSchema,
  number: orderNumberSchema,
  title: detailSchemas.title,
  customerName: detailSchemas.customerName,
  siteAddress: v.nullish(detailSchemas.siteAddress, ''),
  dueDate: v.optional(detailSchemas.dueDate, null),
  notes: v.nullish(detailSchemas.notes, ''),
  assigneeName: v.nullish(detailSchemas.assigneeName, ''),
  updatedAt: createOptionalSchema(utcTimestampSchema),
  customerPhone: createOptionalSchema(detailSchemas.customerPhone),
  businessName: createOptionalSchema(settingsSchema.entries.businessName),
  businessContact: createOptionalSchema(settingsSchema.entries.businessContact),
});

const operationSchema = v.object({
  id: idSchema,
  position: v.pipe(v.number(), v.safeInteger()),
  name: operationSchemas.name,
  description: v.nullish(operationSchemas.description, ''),
  plannedHours: v.optional(operationSchemas.plannedHours, null),
});

const entrySchema = v.object({
  id: idSchema,
  operationId: idSchema,
  employeeName: personNameSchema,
  start: isoTimestampSchema,
  end: v.nullish(isoTimestampSchema, null),
  breakMin: v.nullish(breakSchema, 0),
  manualMinutes: v.nullish(manualMinutesSchema, null),
  note: v.nullish(entryNoteSchema, ''),
  roundingMin: createOptionalSchema(roundingSchema),
  revision: createOptionalSchema(revisionSchema),
  materials: createOptionalSchema(materialListSchema),
});

/** What makes JSON a Craftslip transfer, valid or not. */
export const payloadHeaderSchema = v.object({
  v: v.literal(1),
  kind: v.picklist(['order', 'times']),
});

export const payloadSchema = v.object({
  ...payloadHeaderSchema.entries,
  order: orderSchema,
  operations: v.array(operationSchema),
  entries: v.nullish(v.array(entrySchema), []),
  deletedEntryIds: createOptionalSchema(v.array(idSchema)),
  doneAt: createOptionalSchema(utcTimestampSchema),
  senderName: createOptionalSchema(personNameSchema),
  signatures: createOptionalSchema(
    v.pipe(
      v.array(signatureContentSchema),
      v.maxLength(LIMITS.maxSignatureCount, 'tooManySignatures'),
    ),
  ),
});
