import { startPhonesWithOrder } from '../../../test/factories/testPhone';
import { requireValue } from '../../../test/factories/unwrap';
import { updateSettings } from '../../store/profile/profileThunks';

describe('adding an entry', () => {
  test.each([
    {
      name: 'a span across the spring clock change',
      values: { date: '2027-03-28', start: '01:30', end: '04:00' },
      durationMin: 90,
    },
    {
      name: 'a night shift with a break',
      values: { start: '22:00', end: '02:30', endsNextDay: true, breakMin: '15' },
      durationMin: 255,
    },
    { name: 'a duration typed with a comma', values: { manualMinutes: '1,5' }, durationMin: 90 },
    { name: 'exactly 24 hours', values: { end: '08:00', endsNextDay: true }, durationMin: 1440 },
  ])('records $durationMin minutes for $name', async ({ values, durationMin }) => {
    const { employee, orderId } = await startPhonesWithOrder();
    expect(await employee.addEntry(orderId, values)).toMatchObject({ durationMin });
  });

  test.each([
    { values: { date: '2027-03-28', start: '02:30' }, code: 'timeDoesNotExist', field: 'start' },
    { values: { start: '22:00', end: '02:30' }, code: 'endNotAfterStart', field: 'end' },
    { values: { end: null }, code: 'timeInvalid', field: 'end' },
    { values: { breakMin: '240' }, code: 'breakTooLong', field: 'breakMin' },
    { values: { breakMin: '0,5' }, code: 'breakInvalid', field: 'breakMin' },
    { values: { end: '08:01', endsNextDay: true }, code: 'durationTooLong', field: 'end' },
    { values: { manualMinutes: '25:00' }, code: 'durationTooLong', field: 'manualMinutes' },
    { values: { manualMinutes: '0' }, code: 'durationInvalid', field: 'manualMinutes' },
  ])('refuses $field with $code', async ({ values, code, field }) => {
    const { employee, orderId } = await startPhonesWithOrder();
    expect(await employee.tryAddEntry(orderId, values)).toMatchObject({ error: { code, field } });
  });

  test('stores a duration-only entry at 12:00 without an end or break', async () => {
    const { employee, orderId } = await startPhonesWithOrder();
    const entry = await employee.addEntry(orderId, { manualMinutes: '0:45', breakMin: '30' });
    expect(entry).toMatchObject({ start: '2027-01-12T12:00:00+01:00', end: null, breakMin: 0 });
  });

  test('totals 120 minutes for entries of 67, 22 and 8 when roundingMin is 15', async () => {
    const { employee, orderId } = await startPhonesWithOrder({ roundingMin: 15 });
    await employee.addEntry(orderId, { start: '08:00', end: '09:07' });
    await employee.addEntry(orderId, { start: '09:07', end: '09:29' });
    await employee.addEntry(orderId, { start: '10:00', end: '10:08' });
    expect(employee.getOrder(orderId).summary.recordedMinutes).toBe(120);
  });

  test('sets the order in progress', async () => {
    const { employee, orderId } = await startPhonesWithOrder();
    await employee.addEntry(orderId);
    expect(employee.getOrder(orderId).order.status).toBe('in_progress');
  });
});

describe('editing an entry', () => {
  test('keeps its rounding when the setting has changed', async () => {
    const { employee, orderId } = await startPhonesWithOrder({ roundingMin: 15 });
    const entry = await employee.addEntry(orderId);
    await employee.dispatch(updateSettings({ roundingMin: 0 }));
    expect(await employee.editEntry(entry, { end: '09:07' })).toMatchObject({ durationMin: 75 });
  });

  test('keeps the offset of the work when the phone is in another zone', async () => {
    const { employee, orderId } = await startPhonesWithOrder();
    const entry = await employee.addEntry(orderId);
    employee.services.clock.setTimeZone('America/New_York');
    expect(await employee.editEntry(entry, { end: '13:00' })).toMatchObject({
      start: entry.start,
      end: '2027-01-12T13:00:00+01:00',
    });
  });

  test('raises the revision to the epoch seconds', async () => {
    const { employee, orderId } = await startPhonesWithOrder();
    const entry = await employee.editEntry(await employee.addEntry(orderId), { note: 'Wall' });
    expect(entry.revision).toBe(employee.services.clock.getEpochMs() / 1000);
  });

  test('raises the revision by one when the clock was set back', async () => {
    const { employee, orderId } = await startPhonesWithOrder();
    const first = await employee.editEntry(await employee.addEntry(orderId), { note: 'Wall' });
    employee.services.clock.advanceMinutes(-60);
    const second = await employee.editEntry(first, { note: 'Floor' });
    expect(second.revision).toBe(first.revision + 1);
  });

  test('keeps the entry sent when no value changes', async () => {
    const { employee, orderId } = await startPhonesWithOrder();
    const entry = await employee.addEntry(orderId);
    await employee.sendTimes(orderId);
    expect((await employee.editEntry(entry, {})).sentAt).toBe('2027-01-13T07:00:00.000Z');
  });

  test('keeps the revision when the office edits an imported entry', async () => {
    const { office, employee, orderId } = await startPhonesWithOrder();
    await employee.addEntry(orderId);
    await office.importText(await employee.sendTimes(orderId));
    const imported = requireValue(office.getOrder(orderId).entries[0]);
    expect(await office.editEntry(imported, { end: '11:00' })).toMatchObject({ revision: 0 });
  });
});
