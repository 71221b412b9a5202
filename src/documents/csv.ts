import Papa from 'papaparse';
import type { CsvFormat } from '../types/profile';
import { BYTE_ORDER_MARK } from '../utils/text';

const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

/**
 * Keeps a spreadsheet from running users' text as a formula. Papa's `escapeFormulae` would also
 * turn negative numbers into text.
 */
export function toTextCell(text: string): string {
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

export function toNumberCell(decimalText: string, format: CsvFormat): string {
  return format === 'semicolon' ? decimalText.replace('.', ',') : decimalText;
}

export function encodeCsv(rows: string[][], format: CsvFormat): string {
  const delimiter = format === 'semicolon' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter, newline: '\r\n' })}\r\n`;
}
