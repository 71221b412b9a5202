import path from 'node:path';
import type { SeedData } from '../../../dev/seedStorage';
import { closeBrowser } from '../../browser/harness/browser';
import {
  openPhone,
  VIEWPORTS,
  type BrowserPhone,
  type OpenPhoneOptions,
} from '../../browser/harness/openPhone';
import { waitUntilIdle } from '../../browser/harness/waitUntilIdle';
import { selectVariants, type Variant } from './variants';
import { writeContactSheets } from './writeContactSheets';

const LANGUAGES = ['en', 'de'] as const;

const subject = path.basename(expect.getState().testPath ?? '', '.screenshots.ts');
const outputDirectory = path.join(__dirname, '../../../output/screenshots', subject);
const screenshotPaths: string[] = [];

export interface ScenarioOptions extends Pick<OpenPhoneOptions, 'locale' | 'now'> {
  /** A function can build the data on a test phone. */
  data?: SeedData | (() => Promise<SeedData>);
}

async function captureVariant(phone: BrowserPhone, name: string, variant: Variant): Promise<void> {
  await phone.page.setViewportSize(VIEWPORTS[variant.width]);
  await phone.evaluate((handle, { colorScheme, fontScale }) => {
    handle.setColorScheme(colorScheme);
    handle.setFontScale(fontScale);
  }, variant);
  await waitUntilIdle(phone.page);

  const filePath = path.join(outputDirectory, `${name}-${variant.name}.png`);
  await phone.page.screenshot({ path: filePath });
  screenshotPaths.push(filePath);
}

/** Runs `driveApp` once per language, and captures the screen where it ends in every variant. */
export function defineScenario(
  name: string,
  options: ScenarioOptions,
  driveApp: (phone: BrowserPhone) => Promise<unknown>,
): void {
  LANGUAGES.filter(language => selectVariants(language).length > 0).forEach(language => {
    test(`${name} (${language})`, async () => {
      const data = typeof options.data === 'function' ? await options.data() : options.data;
      const phone = await openPhone({ ...options, data, language });
      try {
        await driveApp(phone);
      } catch (error) {
        await phone.page.screenshot({ path: path.join(outputDirectory, 'last-failure.png') });
        throw error;
      }
      for (const variant of selectVariants(language)) {
        await captureVariant(phone, name, variant);
      }
    });
  });
}

// This runs after the hook of setupBrowser, so the sheets launch the browser again.
afterAll(async () => {
  await writeContactSheets(screenshotPaths, path.join(outputDirectory, 'sheets'));
  await closeBrowser();
});
