import { createInstance, type FormatterModule, type i18n, type TFunction } from 'i18next';
import { LIMITS } from '../constants/limits';
import type { LocaleSettings } from '../services/DeviceLocale';
import type { Language } from '../types/profile';
import { english } from './english';
import { formatNumber } from './formatNumber';
import { german } from './german';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translator = TFunction;

function createNumberFormatter(language: Language): FormatterModule {
  return {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format: value => (typeof value === 'number' ? formatNumber(value, language) : value),
  };
}

function createI18n(language: Language, translation: object): i18n {
  const instance = createInstance().use(createNumberFormatter(language));
  instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true, defaultVariables: LIMITS },
  });
  return instance;
}

/** An instance never changes its language, so no caller can change it for another. */
const INSTANCES: Record<Language, i18n> = {
  en: createI18n('en', english),
  de: createI18n('de', german),
};

export function getI18n(language: Language): i18n {
  return INSTANCES[language];
}

/** Returns `t` for code outside React. */
export function getTranslator(language: Language): Translator {
  return INSTANCES[language].t;
}

function isLanguage(code: string): code is Language {
  return Object.keys(INSTANCES).includes(code);
}

/** Returns the profile's language, else the device's first supported language, else English. */
export function resolveLanguage(
  profileLanguage: Language | null | undefined,
  localeSettings: Pick<LocaleSettings, 'languageCodes'>,
): Language {
  return profileLanguage ?? localeSettings.languageCodes.find(isLanguage) ?? 'en';
}
