import type { DocumentContext } from '../../documents/documentContext';
import { getTranslator, resolveLanguage } from '../../i18n/translator';
import type { LocaleSettings } from '../../services/DeviceLocale';
import type { CsvFormat, Profile } from '../../types/profile';

export function getDeviceCsvFormat({ decimalSeparator }: LocaleSettings): CsvFormat {
  return decimalSeparator === ',' ? 'semicolon' : 'comma';
}

export function getDocumentContext(profile: Profile, locale: LocaleSettings): DocumentContext {
  const language = resolveLanguage(profile.language, locale);
  return {
    t: getTranslator(language),
    language,
    csvFormat: profile.csvFormat ?? getDeviceCsvFormat(locale),
  };
}
