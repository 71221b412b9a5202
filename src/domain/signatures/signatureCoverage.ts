import type { Signature } from '../../types/signature';
import type { TimeEntry } from '../../types/timeEntry';
import { indexById } from '../../utils/collections';
import { matchesSignedEntry } from './signedEntry';

/**
 * - `complete`: the order has exactly the signed entries.
 * - `partial`: the signed entries are unchanged, but the order has others too.
 * - `changed`: a signed entry was edited, deleted or adjusted.
 */
export type CoverageState = 'complete' | 'partial' | 'changed';

export interface SignatureCoverage {
  signature: Signature;
  state: CoverageState;
  /** Empty when `state` is `changed`. */
  coveredEntries: readonly TimeEntry[];
}

/** Compares `signature` with the order's present `entries`. */
export function getSignatureCoverage(
  signature: Signature,
  entries: readonly TimeEntry[],
): SignatureCoverage {
  const signedEntries = indexById(signature.signedEntries);
  const coveredEntries = entries.filter(entry => {
    const signedEntry = signedEntries.get(entry.id);
    return signedEntry !== undefined && matchesSignedEntry(entry, signedEntry);
  });
  const hasUnsignedAdjustment = entries.some(
    ({ id, adjustedEntryId }) =>
      adjustedEntryId !== null && signedEntries.has(adjustedEntryId) && !signedEntries.has(id),
  );
  if (
    coveredEntries.length === 0 ||
    coveredEntries.length < signedEntries.size ||
    hasUnsignedAdjustment
  ) {
    return { signature, state: 'changed', coveredEntries: [] };
  }
  const state = coveredEntries.length === entries.length ? 'complete' : 'partial';
  return { signature, state, coveredEntries };
}
