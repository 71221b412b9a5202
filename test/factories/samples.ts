import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TransferPayload } from '../../src/types/transfer';

type SampleKind = TransferPayload['kind'];

export const SAMPLE_ORDER_ID = '7b1f3c52-9a4e-4d0b-8c36-2f5e81a7d904';

/** The samples have exactly the format's required fields. */
export function readSample(kind: SampleKind): string {
  return readFileSync(join(__dirname, `../fixtures/samples/${kind}.whorder`), 'utf8');
}

interface SampleOverrides {
  file?: object;
  order?: object;
  firstOperation?: object;
  firstEntry?: object;
}

/** Returns the text of a sample with fields replaced. `undefined` removes a field. */
export function editSample(kind: SampleKind, overrides: SampleOverrides): string {
  const sample: TransferPayload = JSON.parse(readSample(kind));
  const editFirst = (records: readonly object[], fields?: object) =>
    records.map((record, index) => (index === 0 ? { ...record, ...fields } : record));
  return JSON.stringify({
    ...sample,
    order: { ...sample.order, ...overrides.order },
    operations: editFirst(sample.operations, overrides.firstOperation),
    entries: editFirst(sample.entries, overrides.firstEntry),
    ...overrides.file,
  });
}
