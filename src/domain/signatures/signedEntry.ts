import type { SignedEntry } from '../../types/signature';
import type { TimeEntry } from '../../types/timeEntry';

/** The largest prime below 2^32, which keeps every intermediate value a safe integer. */
const CHECKSUM_MODULUS = 4_294_967_291;
const CHECKSUM_BASE = 65_599;

function calculateChecksum(text: string): number {
  return text
    .split('')
    .reduce(
      (sum, codeUnit) => (sum * CHECKSUM_BASE + codeUnit.charCodeAt(0)) % CHECKSUM_MODULUS,
      0,
    );
}

/**
 * Stored signatures and other devices compare against this text, so its format must never change.
 * The note is printed above the signature too; a checksum stands for it to keep the text short.
 */
export function encodeFigures(entry: TimeEntry): string {
  return [
    entry.operationId,
    entry.employeeName,
    entry.start,
    entry.end ?? '',
    entry.breakMin,
    entry.durationMin,
    calculateChecksum(entry.note),
    ...entry.materials.flatMap(({ name, quantity, unit }) => [name, quantity, unit]),
  ].join('\t');
}

export function toSignedEntry(entry: TimeEntry): SignedEntry {
  return { id: entry.id, revision: entry.revision, figures: encodeFigures(entry) };
}

export function matchesSignedEntry(entry: TimeEntry, signedEntry: SignedEntry): boolean {
  return entry.revision === signedEntry.revision && encodeFigures(entry) === signedEntry.figures;
}
