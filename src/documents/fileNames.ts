import { removeDiacritics } from '../utils/text';

const MAX_PART_LENGTH = 40;
const FALLBACK_STEM = 'Craftslip';

function toSafePart(text: string): string {
  return removeDiacritics(text)
    .replace(/[^A-Za-z0-9_]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Joins `parts` into a name of `A-Za-z0-9_-` only, so that users' text cannot form a path. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const stem = parts.map(toSafePart).filter(Boolean).join('-');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
