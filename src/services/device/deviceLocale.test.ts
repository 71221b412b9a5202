import '../../../test/device/mockDeviceLibraries';
import { localizeMock } from '../../../test/device/localizeMock';
import { deviceLocale } from './deviceLocale';

test('returns the current settings of the phone, with languages by preference', () => {
  Object.assign(localizeMock, {
    languageTags: ['pl-PL', 'de-AT'],
    countryCode: 'AT',
    decimalSeparator: ',',
    uses24HourClock: true,
  });

  expect(deviceLocale.getSettings()).toEqual({
    languageCodes: ['pl', 'de'],
    countryCode: 'AT',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});
