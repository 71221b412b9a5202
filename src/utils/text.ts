export const BYTE_ORDER_MARK = '\uFEFF';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

const SINGLE_LINE_CONTROL_PATTERN = /[\p{Cc}\u2028\u2029]+/gu;
const MULTILINE_CONTROL_PATTERN = /[^\P{Cc}\n\t]/gu;
const LINE_BREAK_PATTERN = /\r\n?|[\u2028\u2029]/g;

/** On Hermes, `test` is several times as fast as a `replace` that finds nothing. */
function replaceRareMatches(text: string, pattern: RegExp, replacement: string): string {
  return pattern.test(text) ? text.replace(pattern, replacement) : text;
}

/** Trims `text`, and replaces each run of control characters and line breaks with a space. */
export function cleanSingleLine(text: string): string {
  return replaceRareMatches(text, SINGLE_LINE_CONTROL_PATTERN, ' ').trim();
}

/** Trims `text`, converts its line breaks to LF, and removes other control characters except tabs. */
export function cleanMultiline(text: string): string {
  const lines = replaceRareMatches(text, LINE_BREAK_PATTERN, '\n');
  return replaceRareMatches(lines, MULTILINE_CONTROL_PATTERN, '').trim();
}

/** Returns the key under which two spellings of a name are equal. */
export function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Removes accents and spells out `ß`. */
export function removeDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss');
}

/** Returns the form in which a search ignores case and accents. */
export function normalizeSearchText(text: string): string {
  return removeDiacritics(text.toLowerCase());
}

/** Returns `Alex · Today · 08:00–12:00`, without the empty `details`. */
export function joinDetails(details: readonly (string | false | 0 | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** UTF-8 needs one to three bytes per UTF-16 code unit, so most texts need no encoding. */
export function exceedsByteCount(text: string, maxByteCount: number): boolean {
  if (text.length * 3 <= maxByteCount) {
    return false;
  }
  return text.length > maxByteCount || countUtf8Bytes(text) > maxByteCount;
}
