export interface LocaleSettings {
  /** The user's languages by preference, as ISO 639 codes. */
  languageCodes: string[];
  /** ISO 3166 code. */
  countryCode: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getSettings(): LocaleSettings;
}
