import { exportText } from '../../../test/factories/exportFiles';
import {
  startEmployeePhone,
  startOfficePhone,
  type TestPhone,
} from '../../../test/factories/testPhone';
import { selectIsExportDue } from './dataExportSelectors';
import { exportAllData } from './exportAllData';

const MINUTES_PER_30_DAYS = 30 * 24 * 60;

function isExportDue({ store, services }: TestPhone): boolean {
  return selectIsExportDue(store.getState(), services.clock.getEpochMs());
}

test('names the file after the local date', async () => {
  const phone = await startOfficePhone();
  phone.services.clock.setTime('2027-01-14T00:30:00+01:00');

  await phone.dispatch(exportAllData());

  expect(phone.services.filePicker.savedFiles).toMatchObject([
    { name: 'craftslip-export-2027-01-14.json' },
  ]);
});

test('sets lastExportAt when the file is saved', async () => {
  const phone = await startOfficePhone();

  await phone.dispatch(exportAllData());

  expect(phone.getProfile().lastExportAt).toBe('2027-01-13T07:00:00.000Z');
});

test.each([
  {
    name: 'the user cancels',
    prepare: ({ services }: TestPhone) => services.filePicker.cancelNextDialog(),
    expected: { value: 'cancelled' },
  },
  {
    name: 'the dialog fails',
    prepare: ({ services }: TestPhone) => services.filePicker.setFailing(true),
    expected: { error: { code: 'exportNotSaved' } },
  },
  {
    name: 'the file cannot be written',
    prepare: ({ services }: TestPhone) => services.fileStore.setWritesFailing(true),
    expected: { error: { code: 'exportNotSaved' } },
  },
])('leaves lastExportAt unset when $name', async ({ prepare, expected }) => {
  const phone = await startOfficePhone();
  prepare(phone);

  expect(await phone.dispatch(exportAllData())).toMatchObject(expected);
  expect(phone.getProfile().lastExportAt).toBeNull();
});

test('saves the file when storage refuses writes', async () => {
  const phone = await startOfficePhone();
  phone.services.keyValueStore.setWritesFailing(true);

  expect(await phone.dispatch(exportAllData())).toEqual({ ok: true, value: 'saved' });
});

test.each([
  { name: 'not due a minute before', minutes: MINUTES_PER_30_DAYS - 1, expected: false },
  { name: 'due exactly', minutes: MINUTES_PER_30_DAYS, expected: true },
])('a first export is $name 30 days after the first start', async ({ minutes, expected }) => {
  const phone = await startOfficePhone();
  await phone.createOrder();

  phone.services.clock.advanceMinutes(minutes);

  expect(isExportDue(phone)).toBe(expected);
});

test('an export is not due again until the last one is 30 days old', async () => {
  const phone = await startOfficePhone();
  await phone.createOrder();
  phone.services.clock.advanceMinutes(MINUTES_PER_30_DAYS);
  await exportText(phone);

  phone.services.clock.advanceMinutes(MINUTES_PER_30_DAYS - 1);

  expect(isExportDue(phone)).toBe(false);
});

test('no export is due without orders', async () => {
  const phone = await startOfficePhone();

  phone.services.clock.advanceMinutes(MINUTES_PER_30_DAYS);

  expect(isExportDue(phone)).toBe(false);
});

test('no export is due for an employee', async () => {
  const phone = await startEmployeePhone();
  await phone.createOrder();

  phone.services.clock.advanceMinutes(MINUTES_PER_30_DAYS);

  expect(isExportDue(phone)).toBe(false);
});
