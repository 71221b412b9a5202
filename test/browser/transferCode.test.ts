import { buildOrderPayload } from '../../src/domain/transfer/buildPayload';
import { encodeQrText } from '../../src/domain/transfer/encodePayload';
import { startOfficePhone } from '../factories/testPhone';
import { requireValue } from '../factories/unwrap';
import { decodeQrScreenshot } from './harness/decodeQrScreenshot';
import { openPhone } from './harness/openPhone';

/** jsqr misjudges the grid of the densest codes, from about 1,800 characters. */
const CODE_LENGTH = 1_500;

async function createOrderWithNotes(notes: string) {
  const office = await startOfficePhone();
  const { order } = office.getOrder(await office.createOrder({ notes }));
  const codeText = requireValue(encodeQrText(buildOrderPayload(order, office.getProfile())));
  return { data: office.getData(), codeText };
}

async function createOrderWithDenseCode() {
  const { codeText } = await createOrderWithNotes('');
  return createOrderWithNotes('x'.repeat(CODE_LENGTH - codeText.length));
}

test.each([
  { colorScheme: 'light', width: 390 },
  { colorScheme: 'dark', width: 320 },
] as const)('decodes a dense code in the $colorScheme theme at width $width', async options => {
  const { data, codeText } = await createOrderWithDenseCode();
  const { page } = await openPhone({ data, ...options });

  await page.getByText('Bathroom renovation').first().click();
  await page.getByRole('button', { name: 'Hand out' }).click();
  await page.getByRole('img', { name: 'QR code of WO-0001' }).waitFor();

  expect(await decodeQrScreenshot(page)).toBe(codeText);
});
