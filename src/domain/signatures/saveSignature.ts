import { LIMITS } from '../../constants/limits';
import type { Operation } from '../../types/order';
import type { AppError } from '../../types/result';
import type { Signature } from '../../types/signature';
import type { TimeEntry } from '../../types/timeEntry';
import { fail } from '../../utils/result';
import { compareSignatures, createOrderAggregate, getOrder } from '../orders/orderAggregate';
import { planChange, requireProfile, type Plan, type PlanContext } from '../plan';
import { toLocalTimestamp } from '../time/timestamps';
import { buildTimesFilePayload } from '../transfer/buildPayload';
import { encodeFileText } from '../transfer/encodePayload';
import { isUnsentSignature } from '../transfer/unsentChanges';
import { parseInput } from '../validation/parseInput';
import { signatureContentSchema } from './signatureSchema';
import { toSignedEntry } from './signedEntry';

export interface SignatureInput {
  signerName: string;
  path: string;
  /** What the customer saw, which can differ from the stored records by now. */
  shownEntries: readonly TimeEntry[];
  shownOperations: readonly Operation[];
}

export interface SignatureReference {
  orderId: string;
  signatureId: string;
}

/** Returns the reason why an order with these records cannot be signed, or `null`. */
export function findSigningError(
  entries: readonly TimeEntry[],
  signatures: readonly Signature[],
): AppError | null {
  if (entries.length === 0) {
    return { code: 'signedEntriesRequired' };
  }
  return signatures.length >= LIMITS.maxSignatureCount ? { code: 'tooManySignatures' } : null;
}

export function planAddSignature(
  context: PlanContext,
  orderId: string,
  { signerName, path, shownEntries, shownOperations }: SignatureInput,
): Plan<Signature> {
  const found = getOrder(context.data, orderId);
  if (!found.ok) {
    return found;
  }
  const error = findSigningError(shownEntries, found.value.signatures);
  if (error) {
    return { ok: false, error };
  }
  const content = parseInput(signatureContentSchema, {
    id: context.createId(),
    signerName,
    signedAt: toLocalTimestamp(context.epochMs, context.timeZone),
    path,
    signedEntries: shownEntries.map(toSignedEntry),
    signedOperations: shownOperations.filter(({ id }) =>
      shownEntries.some(entry => entry.operationId === id),
    ),
  });
  if (!content.ok) {
    return content;
  }
  const signature = { ...content.value, isImported: false, sentAt: null };
  const signatures = [...found.value.signatures, signature].sort(compareSignatures);
  const updated = createOrderAggregate({ ...found.value, signatures });
  // Every times file repeats all signatures, so one too many would keep the hours from the office.
  const timesFile = encodeFileText(buildTimesFilePayload(updated, requireProfile(context.data)));
  return timesFile.ok
    ? planChange({ savedOrders: [updated] }, signature)
    : fail('signatureExceedsTimesFile');
}

/** A times file cannot withdraw a signature, so only one that no other device has is removable. */
export function planRemoveSignature(
  { data }: PlanContext,
  { orderId, signatureId }: SignatureReference,
): Plan {
  const found = getOrder(data, orderId);
  if (!found.ok) {
    return found;
  }
  const signature = found.value.signatures.find(({ id }) => id === signatureId);
  if (signature && !isUnsentSignature(signature)) {
    return fail('signatureAlreadySent');
  }
  const signatures = found.value.signatures.filter(other => other !== signature);
  return planChange({ savedOrders: [createOrderAggregate({ ...found.value, signatures })] });
}
