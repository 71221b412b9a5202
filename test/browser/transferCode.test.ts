import { LIMITS } from '../../src/constants/limits';
import { buildOrderPayload } from '../../src/domain/transfer/buildPayload';
import { encodeQrText } from '../../src/domain/transfer/encodePayload';
import { startOfficePhone } from '../factories/testPhone';
import { requireValue } from '../factories/unwrap';
import { decodeQrScreenshot } from './harness/decodeQrScreenshot';
import { openPhone } from './harness/openPhone';

async function createOrderWithNotes(notes: string) {
  const office = await startOfficePhone();
  const { order } = office.getOrder(await office.createOrder({ notes }));
  const codeText = requireValue(encodeQrText(buildOrderPayload(order, office.getProfile())));
  return { data: office.getData(), codeText };
}

async function createOrderWithCodeLength(codeLength: number) {
  const { codeText } = await createOrderWithNotes('');
  return createOrderWithNotes('x'.repeat(codeLength - codeText.length));
}

test.each([
  { codeLength: 1_050, colorScheme: 'light', width: 390 },
  { codeLength: LIMITS.maxQrPayloadLength, colorScheme: 'light', width: 390 },
  { codeLength: LIMITS.maxQrPayloadLength, colorScheme: 'dark', width: 320 },
] as const)(
  'decodes $codeLength characters in $colorScheme at width $width',
  async ({ codeLength, ...options }) => {
    const { data, codeText } = await createOrderWithCodeLength(codeLength);
    const { page } = await openPhone({ data, ...options });

    await page.getByText('Bathroom renovation').first().click();
    await page.getByRole('button', { name: 'Hand out' }).click();
    await page.getByRole('img', { name: 'QR code of WO-0001' }).waitFor();

    expect(await decodeQrScreenshot(page)).toBe(codeText);
  },
);
