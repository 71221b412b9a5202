import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type { DeviceLocale } from '../DeviceLocale';

export const deviceLocale: DeviceLocale = {
  getSettings: () => ({
    languageCodes: getLocales().map(locale => locale.languageCode),
    countryCode: getCountry(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    uses24HourClock: uses24HourClock(),
  }),
};
