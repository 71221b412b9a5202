const createState = () => ({
  languageTags: ['en-US'],
  countryCode: 'US',
  decimalSeparator: '.',
  uses24HourClock: false,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

/** The phone's settings. */
export const localizeMock = {
  ...createState(),
  reset: (): unknown => Object.assign(localizeMock, createState()),
};

/** Replaces `react-native-localize`. */
export const localizeModule = {
  getCountry: () => localizeMock.countryCode,
  getLocales: () =>
    localizeMock.languageTags.map(languageTag => ({
      languageTag,
      languageCode: languageTag.split('-')[0],
    })),
  getNumberFormatSettings: () => ({ decimalSeparator: localizeMock.decimalSeparator }),
  getTimeZone: () => localizeMock.timeZone,
  uses24HourClock: () => localizeMock.uses24HourClock,
};
