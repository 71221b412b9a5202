import { startOfficePhone } from '../../../test/factories/testPhone';
import { createDataExport } from './createDataExport';
import { encodeDataExport } from './encodeDataExport';

test('refuses data whose file would exceed the 100 MB that a restore reads', async () => {
  const phone = await startOfficePhone();
  const damagedRecords = Array(100).fill({ key: 'profile', text: 'x'.repeat(1_000_000) });
  const data = { ...phone.getData(), damagedRecords };

  const result = await encodeDataExport(createDataExport(data, '2027-01-13T07:00:00.000Z'));

  expect(result).toEqual({ ok: false, error: { code: 'dataTooLargeForExport' } });
});
