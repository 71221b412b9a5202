import type { Formatters } from '../../i18n/formatters';
import type { PaperSize } from '../../services/PdfRenderer';
import type { IsoDate } from '../../types/time';
import type { DocumentContext } from '../documentContext';

export interface PdfContext extends Pick<DocumentContext, 't' | 'language'> {
  formatters: Formatters;
  today: IsoDate;
  paperSize: PaperSize;
}

/** The territories whose paper size is US-Letter in the Unicode CLDR. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(countryCode: string): PaperSize {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? 'Letter' : 'A4';
}
