import type { Locator } from 'playwright-core';
import { SIGNATURE_VIEW_BOX } from '../../../src/domain/signatures/signatureSchema';
import { decodePath } from '../../../src/domain/signatures/signaturePath';
import { SAMPLE_SIGNATURE_PATH } from '../../factories/signatures';
import { dragFinger } from './touch';
import { waitUntilIdle } from './waitUntilIdle';

/** Traces the sample signature on `pad` with one finger. */
export async function drawSignature(pad: Locator): Promise<void> {
  await pad.waitFor();
  await waitUntilIdle(pad.page());
  const box = await pad.boundingBox();
  if (!box) {
    throw new Error(`pad ${pad} is not visible`);
  }
  const scale = box.width / SIGNATURE_VIEW_BOX.width;
  for (const stroke of decodePath(SAMPLE_SIGNATURE_PATH)) {
    const points = stroke.map(({ x, y }) => ({ x: box.x + x * scale, y: box.y + y * scale }));
    await dragFinger(pad.page(), points);
  }
}
