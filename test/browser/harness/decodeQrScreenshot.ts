import jsQR from 'jsqr';
import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import { waitUntilIdle } from './waitUntilIdle';

/** Reads the QR code in a screenshot of `page`, as a camera does. Returns `null` without one. */
export async function decodeQrScreenshot(page: Page): Promise<string | null> {
  await waitUntilIdle(page);
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
