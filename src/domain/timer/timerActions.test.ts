import { buildEntryFormValues } from '../../../test/factories/formValues';
import { startPhone, startPhonesWithOrder } from '../../../test/factories/testPhone';
import { requireValue } from '../../../test/factories/unwrap';
import {
  discardTimer,
  pauseTimer,
  resumeTimer,
  saveReviewedTimer,
  startTimer,
  stopTimer,
} from '../../store/timer/timerThunks';
import type { RoundingMin } from '../../types/profile';
import { calculateElapsedSeconds } from './timerState';

async function startTimerAt(startTime: string, roundingMin: RoundingMin = 0) {
  const { employee, orderId } = await startPhonesWithOrder({ roundingMin });
  const setTime = (time: string, date = '2027-01-13') =>
    employee.services.clock.setTime(`${date}T${time}+01:00`);
  const target = { orderId, operationId: employee.getOperationId(orderId) };
  setTime(startTime);
  await employee.dispatch(startTimer(target));
  return { ...employee, orderId, target, setTime };
}

describe('Stop', () => {
  test('saves 60 minutes for 08:00:00 to 09:00:20 when roundingMin is 15', async () => {
    const { dispatch, setTime } = await startTimerAt('08:00:00', 15);
    setTime('09:00:20');
    expect(await dispatch(stopTimer())).toHaveProperty('value.entry.durationMin', 60);
  });

  test('saves 240 minutes from 08:00 in Berlin to 11:00 in London', async () => {
    const { dispatch, services } = await startTimerAt('08:00');
    services.clock.setTimeZone('Europe/London');
    services.clock.setTime('2027-01-13T11:00:00Z');
    expect(await dispatch(stopTimer())).toMatchObject({
      value: { entry: { end: '2027-01-13T11:00:00+00:00', durationMin: 240 } },
    });
  });

  test('saves one entry when it is dispatched twice at once', async () => {
    const { dispatch, setTime, getOrder, orderId } = await startTimerAt('08:00');
    setTime('09:00');
    await Promise.all([dispatch(stopTimer()), dispatch(stopTimer())]);
    expect(getOrder(orderId).entries).toHaveLength(1);
  });

  test('ends the entry where the pause began', async () => {
    const { dispatch, setTime } = await startTimerAt('08:00');
    setTime('12:00');
    await dispatch(pauseTimer());
    setTime('07:00', '2027-01-14');
    expect(await dispatch(stopTimer())).toHaveProperty('value.entry.durationMin', 240);
  });

  test('starts the next timer at the same instant', async () => {
    const phone = await startTimerAt('08:00');
    const operationId = phone.getOperationId(phone.orderId, 'Strip out');
    phone.setTime('09:00:30');
    await phone.dispatch(stopTimer({ orderId: phone.orderId, operationId }));
    expect(phone.getData().timer).toMatchObject({
      operationId,
      start: '2027-01-13T09:00:30+01:00',
    });
  });

  test.each([
    { start: '15:30', date: '2027-01-14', stop: '07:00', code: 'timerEndUnconfirmed' },
    { start: '05:00', date: '2027-01-13', stop: '21:01', code: 'timerEndUnconfirmed' },
    { start: '14:01', date: '2027-01-13', stop: '13:20', code: 'timerClockSetBack' },
    { start: '08:00:50', date: '2027-01-13', stop: '08:01:10', code: 'timerTooShort' },
  ])('needs a review for $code from $start to $stop', async ({ start, date, stop, code }) => {
    const { dispatch, setTime } = await startTimerAt(start);
    setTime(stop, date);
    expect(await dispatch(stopTimer())).toMatchObject({
      value: { status: 'needsReview', reason: { code } },
    });
  });

  test.each([
    { name: '16 hours within one day', start: '05:00', date: '2027-01-13', stop: '21:00' },
    { name: '10 hours across midnight', start: '20:00', date: '2027-01-14', stop: '06:00' },
  ])('saves $name without a question', async ({ start, date, stop }) => {
    const { dispatch, setTime } = await startTimerAt(start);
    setTime(stop, date);
    expect(await dispatch(stopTimer())).toHaveProperty('value.status', 'saved');
  });

  test('needs a review when the timer ran into another entry', async () => {
    const { dispatch, setTime, addEntry, orderId } = await startTimerAt('08:00');
    await addEntry(orderId, { date: '2027-01-13', start: '09:00', end: '10:00' });
    setTime('11:00');
    expect(await dispatch(stopTimer())).toHaveProperty('value.reason.code', 'entryOverlaps');
  });

  test('keeps the timer while it needs a review', async () => {
    const { dispatch, getData } = await startTimerAt('08:00');
    const { timer } = getData();
    await dispatch(stopTimer());
    expect(getData().timer).toBe(timer);
  });
});

describe('Resume', () => {
  test('counts the pause as a break when the app was killed during it', async () => {
    const { dispatch, setTime, services } = await startTimerAt('07:00');
    setTime('09:00');
    await dispatch(pauseTimer());
    const restarted = await startPhone(services);
    setTime('09:20');
    await restarted.dispatch(resumeTimer());
    setTime('12:00');
    expect(await restarted.dispatch(stopTimer())).toMatchObject({
      value: { entry: { breakMin: 20, durationMin: 280 } },
    });
  });

  test('saves the entry and starts a new one after more than 4 hours', async () => {
    const { dispatch, setTime, getData } = await startTimerAt('07:00');
    setTime('09:00');
    await dispatch(pauseTimer());
    setTime('13:01');
    await dispatch(resumeTimer());
    expect(getData()).toMatchObject({
      orders: [{ entries: [{ durationMin: 120 }] }],
      timer: { start: '2027-01-13T13:01:00+01:00', pausedSeconds: 0 },
    });
  });

  test('saves the entry when other work was recorded during the pause', async () => {
    const { dispatch, setTime, addEntry, orderId } = await startTimerAt('07:00');
    setTime('09:00');
    await dispatch(pauseTimer());
    setTime('10:00');
    await addEntry(orderId, { date: '2027-01-13', start: '09:00', end: '10:00' });
    expect(await dispatch(resumeTimer())).toHaveProperty('value.entry.durationMin', 120);
  });
});

test('refuses a second timer', async () => {
  const { dispatch, target } = await startTimerAt('08:00');
  expect(await dispatch(startTimer(target))).toHaveProperty('error.code', 'timerAlreadyRunning');
});

test('shows no elapsed time when the clock was set back', async () => {
  const { getData } = await startTimerAt('14:01');
  const epochMs = Date.parse('2027-01-13T13:20:00+01:00');
  expect(calculateElapsedSeconds(requireValue(getData().timer), epochMs)).toBe(0);
});

test('replaces the timer with the reviewed entry', async () => {
  const { dispatch, setTime, getData, target } = await startTimerAt('15:30');
  setTime('07:00', '2027-01-14');
  const values = { ...target, date: '2027-01-13', start: '15:30', end: '17:00' };
  await dispatch(saveReviewedTimer(buildEntryFormValues(values)));
  expect(getData()).toMatchObject({
    orders: [{ entries: [{ source: 'timer', durationMin: 90 }] }],
    timer: null,
  });
});

test('saves no entry when the timer is discarded', async () => {
  const { dispatch, getData } = await startTimerAt('08:00');
  await dispatch(discardTimer());
  expect(getData()).toMatchObject({ orders: [{ entries: [] }], timer: null });
});
