import type { Translator } from '../i18n/translator';
import type { CsvFormat, Language } from '../types/profile';

/** The settings by which a document is written. */
export interface DocumentContext {
  t: Translator;
  language: Language;
  csvFormat: CsvFormat;
}

/** A text file to attach to a mail. */
export interface TextFile {
  name: string;
  text: string;
}
