import type { JSHandle, Page } from 'playwright-core';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { LOCALE_SETTINGS } from '../../../dev/fakes/createFakeDeviceLocale';
import type { ColorScheme, PhoneHandle } from '../../../dev/phone/PhoneHandle';
import { createStoredValues, type SeedData } from '../../../dev/seedStorage';
import { getTranslator, type Translator } from '../../../src/i18n/translator';
import type { LocaleSettings } from '../../../src/services/DeviceLocale';
import type { Language } from '../../../src/types/profile';
import { openPage } from './browser';
import { waitUntilIdle } from './waitUntilIdle';

/** A Wednesday afternoon, when the demo data has hours for today. */
const DEFAULT_NOW = '2027-01-13T13:37:00+01:00';

export const VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
};

export type PhoneWidth = keyof typeof VIEWPORTS;

export interface OpenPhoneOptions {
  data?: SeedData;
  colorScheme?: ColorScheme;
  language?: Language;
  /** Changes single settings of the language's usual locale. */
  locale?: Partial<LocaleSettings>;
  width?: PhoneWidth;
  /** Where the clock stands until the test moves it. */
  now?: string;
}

export interface BrowserPhone {
  page: Page;
  t: Translator;
  /** Runs a function in the page. It receives the `PhoneHandle`, and sees no outer variables. */
  evaluate: JSHandle<PhoneHandle>['evaluate'];
}

/** Starts the app on one full-size phone with a touch screen. It closes when the test ends. */
export async function openPhone({
  data = 'fresh',
  colorScheme = 'light',
  language = 'en',
  locale,
  width = 390,
  now = DEFAULT_NOW,
}: OpenPhoneOptions = {}): Promise<BrowserPhone> {
  const storedValues = await createStoredValues(data, createFakeClock({ now }));
  const page = await openPage({
    colorScheme,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    viewport: VIEWPORTS[width],
  });
  await page.goto('/phone.html');

  const handle = await page.evaluateHandle(options => window.createPhone(options), {
    locale: { ...LOCALE_SETTINGS[language], ...locale },
    now,
    storedValues,
  });
  await handle.evaluate(phone => phone.startApp());
  await waitUntilIdle(page);

  return { page, t: getTranslator(language), evaluate: handle.evaluate.bind(handle) };
}
