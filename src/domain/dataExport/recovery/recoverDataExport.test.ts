import { startOfficeWithAllRecords } from '../../../../test/factories/allRecords';
import { exportText, tryRecoverText, tryRestoreText } from '../../../../test/factories/exportFiles';
import { startPhone } from '../../../../test/factories/testPhone';
import { unwrap } from '../../../../test/factories/unwrap';
import { summarizeData } from '../summarizeData';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Corrupts the stored values of an office with 7:30 h, and moves its export to a new phone. */
async function recoverCorruptedData(pattern: string | RegExp, replacement: string) {
  const { services } = await startOfficeWithAllRecords();
  const { values } = services.keyValueStore;
  values.forEach((text, key) => values.set(key, text.replace(pattern, replacement)));
  const source = await startPhone(services);
  const target = await startPhone();
  unwrap(await tryRecoverText(target, await exportText(source)));
  return { source, target };
}

describe.each([
  {
    name: 'an entry’s duration',
    pattern: '],90,',
    replacement: '],98,',
    expectedMinutes: 360,
    expectedKeys: ['entries'],
  },
  {
    name: 'an entry that an adjustment refers to',
    pattern: '],480,',
    replacement: '],481,',
    expectedMinutes: 90,
    expectedKeys: ['entries', 'entries'],
  },
  {
    name: 'an order’s status',
    pattern: '"status":"archived"',
    replacement: '"status":"archivad"',
    expectedMinutes: 450,
    expectedKeys: ['order'],
  },
  {
    name: 'an entry’s operationId',
    pattern: /^(\[\["[^"]+"),"[^"]+"/,
    replacement: `$1,"${UNKNOWN_ID}"`,
    expectedMinutes: 450,
    expectedKeys: [],
  },
  {
    name: 'a signature’s path',
    pattern: 'M10 20L',
    replacement: 'M10 2xL',
    expectedMinutes: 450,
    expectedKeys: ['signature'],
  },
  {
    name: 'a reminder’s repeat',
    pattern: '"weekdays"',
    replacement: '"none "',
    expectedMinutes: 450,
    expectedKeys: ['reminders'],
  },
  {
    name: 'a setting',
    pattern: '"defaultBreakMin":0',
    replacement: '"defaultBreakMin":-1',
    expectedMinutes: 450,
    expectedKeys: ['profile'],
  },
])('when $name was corrupted in storage', ({ pattern, replacement, ...expected }) => {
  test(`restores ${expected.expectedMinutes} minutes`, async () => {
    const { target } = await recoverCorruptedData(pattern, replacement);

    expect(summarizeData(target.getData().orders).recordedMinutes).toBe(expected.expectedMinutes);
  });

  test('keeps what it leaves out as damaged records', async () => {
    const { target } = await recoverCorruptedData(pattern, replacement);

    expect(target.getData().damagedRecords.map(({ key }) => key)).toEqual(expected.expectedKeys);
  });

  test('gives data whose next export is not refused', async () => {
    const { target } = await recoverCorruptedData(pattern, replacement);

    expect(await tryRestoreText(target, await exportText(target))).toMatchObject({ ok: true });
  });
});

test('keeps the id of a damaged order, so that its times files still import', async () => {
  const { source, target } = await recoverCorruptedData('"Gutter repair"', '""');

  expect(
    target
      .getData()
      .orders.map(({ order }) => order.id)
      .sort(),
  ).toEqual(
    source
      .getData()
      .orders.map(({ order }) => order.id)
      .sort(),
  );
});

test('keeps the other settings when one is damaged', async () => {
  const { target } = await recoverCorruptedData('"defaultBreakMin":0', '"defaultBreakMin":-1');

  expect(target.getProfile()).toMatchObject({ defaultBreakMin: 0, businessName: 'Weiß & Söhne' });
});

test('changes no record of an intact export', async () => {
  const source = await startOfficeWithAllRecords();
  const target = await startPhone();

  unwrap(await tryRecoverText(target, await exportText(source)));

  expect(target.getData()).toEqual(source.getData());
});

test.each([
  { name: 'over 1 MB', value: `"${'x'.repeat(1_000_001)}"`, code: 'storedValueTooLarge' },
  {
    name: 'deeply nested',
    value: '['.repeat(100_000) + ']'.repeat(100_000),
    code: 'exportDamaged',
  },
])('refuses a damaged record that is $name', async ({ value, code }) => {
  const phone = await startOfficeWithAllRecords();
  const text = (await exportText(phone)).replace('"Gutter repair"', value);

  expect(await tryRecoverText(phone, text)).toEqual({ ok: false, error: { code } });
});
