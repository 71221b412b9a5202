import type { SignatureInput } from '../../src/domain/signatures/saveSignature';
import { addSignature } from '../../src/store/signatures/signatureThunks';
import type { TestPhone } from './testPhone';
import { unwrap } from './unwrap';

export const SAMPLE_SIGNATURE_PATH =
  'M70 220L110 70L128 60L132 190L150 180L190 66L204 72L196 210L220 214L244 150L246 210L270 208' +
  'L312 84L300 60L282 130L292 214L320 204L362 84L350 60L332 130L342 214L376 200L412 160L396 146' +
  'L380 190L410 214L446 150L452 170L490 150L540 156M120 252L300 232L500 228M250 116';

/** Signs all of the order's entries as Kim Miller. */
export function trySignOrder(
  phone: TestPhone,
  orderId: string,
  overrides: Partial<SignatureInput> = {},
) {
  const { order, entries } = phone.getOrder(orderId);
  const input = {
    signerName: 'Kim Miller',
    path: SAMPLE_SIGNATURE_PATH,
    shownEntries: entries,
    shownOperations: order.operations,
  };
  return phone.dispatch(addSignature(orderId, { ...input, ...overrides }));
}

export async function signOrder(
  phone: TestPhone,
  orderId: string,
  overrides: Partial<SignatureInput> = {},
) {
  return unwrap(await trySignOrder(phone, orderId, overrides));
}
