import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import { revisionSchema } from '../entries/entrySchemas';
import { operationInputSchema } from '../orders/orderSchemas';
import { createRequiredLineSchema, idSchema, localTimestampSchema } from '../validation/schemas';

/** The coordinate space of every signature path. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 } as const;

export const signatureContentSchema = v.object({
  id: idSchema,
  signerName: createRequiredLineSchema(
    LIMITS.maxSignerNameLength,
    'signerNameRequired',
    'signerNameTooLong',
  ),
  signedAt: localTimestampSchema,
  path: v.pipe(
    v.string(),
    v.nonEmpty('signatureRequired'),
    v.maxLength(LIMITS.maxSignaturePathLength, 'signatureTooLong'),
    v.regex(/^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})*$/),
  ),
  signedEntries: v.array(v.object({ id: idSchema, revision: revisionSchema, figures: v.string() })),
  signedOperations: v.array(v.object({ id: idSchema, name: operationInputSchema.entries.name })),
});

export const signerFormSchema = v.pick(signatureContentSchema, ['signerName']);
