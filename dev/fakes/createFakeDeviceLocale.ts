import type { DeviceLocale, LocaleSettings } from '../../src/services/DeviceLocale';
import type { Language } from '../../src/types/profile';

export const LOCALE_SETTINGS: Record<Language, LocaleSettings> = {
  en: { languageCodes: ['en'], countryCode: 'GB', decimalSeparator: '.', uses24HourClock: true },
  de: { languageCodes: ['de'], countryCode: 'DE', decimalSeparator: ',', uses24HourClock: true },
};

export interface FakeDeviceLocale extends DeviceLocale {
  setSettings(changes: Partial<LocaleSettings>): void;
}

export function createFakeDeviceLocale(overrides: Partial<LocaleSettings> = {}): FakeDeviceLocale {
  let settings = { ...LOCALE_SETTINGS.en, ...overrides };

  return {
    getSettings: () => settings,
    setSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
