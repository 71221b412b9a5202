import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { waitUntilIdle } from './waitUntilIdle';

// Without this override, the library downloads its WebAssembly from a CDN.
const wasmBytes = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

/** Reads the QR code in a screenshot of `page`, as a camera does. Returns `null` without one. */
export async function decodeQrScreenshot(page: Page): Promise<string | null> {
  await waitUntilIdle(page);
  const [code] = await readBarcodes(await page.screenshot(), { formats: ['QRCode'] });
  return code?.text ?? null;
}
