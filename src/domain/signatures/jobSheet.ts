import type { OrderRecords, WorkOrder } from '../../types/order';
import type { Signature } from '../../types/signature';
import type { Material, TimeEntry } from '../../types/timeEntry';
import { indexById } from '../../utils/collections';
import { sumDurationMinutes } from '../entries/entryState';
import { sumByOperation, sumOrderMaterials } from '../hours/subtotals';
import { getSignatureCoverage, type SignatureCoverage } from './signatureCoverage';

/** Entries with their totals, and the signatures that cover exactly these entries. */
export interface JobSheetPart {
  /** In a signed part, the operations have the names that the customer saw. */
  order: WorkOrder;
  entries: readonly TimeEntry[];
  operations: { name: string; minutes: number }[];
  materials: Material[];
  minutes: number;
  signatures: readonly Signature[];
}

export interface JobSheet {
  /** Each entry is in exactly one part. The part without a signature, if any, is the last. */
  parts: JobSheetPart[];
  /** Signatures that are named but not printed, because no part has exactly their entries. */
  omittedSignatures: SignatureCoverage[];
  /** The totals of all parts. */
  materials: Material[];
  minutes: number;
}

/** Lists the operations that were worked on, or all of them while there is no entry. */
export function createJobSheetPart(
  order: WorkOrder,
  entries: readonly TimeEntry[],
  signatures: readonly Signature[] = [],
): JobSheetPart {
  const operations =
    entries.length > 0
      ? sumByOperation({ order, entries })
      : order.operations.map(({ name }) => ({ name, minutes: 0 }));
  const materials = sumOrderMaterials([{ order, entries }]);
  return {
    order,
    entries,
    operations,
    materials,
    minutes: sumDurationMinutes(entries),
    signatures,
  };
}

/** Of signatures that overlap, the one that covers the most entries gets the part. */
function listDisjointEntrySets(coverages: readonly SignatureCoverage[]): Set<TimeEntry>[] {
  const entrySets: Set<TimeEntry>[] = [];
  coverages
    .map(({ coveredEntries }) => coveredEntries)
    .filter(entries => entries.length > 0)
    .sort((left, right) => right.length - left.length)
    .forEach(entries => {
      if (!entrySets.some(entrySet => entries.some(entry => entrySet.has(entry)))) {
        entrySets.push(new Set(entries));
      }
    });
  return entrySets;
}

function coversExactly({ coveredEntries }: SignatureCoverage, entrySet: Set<TimeEntry>): boolean {
  return (
    coveredEntries.length === entrySet.size && coveredEntries.every(entry => entrySet.has(entry))
  );
}

/**
 * Renaming an operation leaves a signature valid, so the part shows the names that the latest
 * signer saw. It omits an earlier signature that was given under other names.
 */
function createSignedPart(
  order: WorkOrder,
  entries: readonly TimeEntry[],
  signatures: readonly Signature[],
): JobSheetPart {
  const signedOperations = indexById(signatures[signatures.length - 1]?.signedOperations ?? []);
  const operations = order.operations.map(operation => ({
    ...operation,
    ...signedOperations.get(operation.id),
  }));
  const matchingSignatures = signatures.filter(signature =>
    signature.signedOperations.every(({ id, name }) => signedOperations.get(id)?.name === name),
  );
  return createJobSheetPart({ ...order, operations }, entries, matchingSignatures);
}

export function createJobSheet({ order, entries, signatures }: OrderRecords): JobSheet {
  const coverages = signatures.map(signature => getSignatureCoverage(signature, entries));
  const entrySets = listDisjointEntrySets(coverages);
  const signedParts = entrySets.map(entrySet => {
    const matches = coverages.filter(coverage => coversExactly(coverage, entrySet));
    return createSignedPart(
      order,
      [...entrySet],
      matches.map(({ signature }) => signature),
    );
  });
  const printedSignatures = new Set(signedParts.flatMap(part => part.signatures));
  const unsignedEntries = entries.filter(entry => !entrySets.some(set => set.has(entry)));
  const hasUnsignedPart = unsignedEntries.length > 0 || signedParts.length === 0;
  return {
    parts: hasUnsignedPart
      ? [...signedParts, createJobSheetPart(order, unsignedEntries)]
      : signedParts,
    omittedSignatures: coverages.filter(({ signature }) => !printedSignatures.has(signature)),
    materials: sumOrderMaterials([{ order, entries }]),
    minutes: sumDurationMinutes(entries),
  };
}
