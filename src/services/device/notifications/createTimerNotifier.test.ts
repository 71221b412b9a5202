import '../../../../test/device/mockDeviceLibraries';
import { describeOnPlatform } from '../../../../test/device/describeOnPlatform';
import { notifeeMock } from '../../../../test/device/notifeeMock';
import { launchApp, startNotifeePhone } from '../../../../test/device/notifeePhone';
import type { TestPhone } from '../../../../test/factories/testPhone';
import { flushPromises } from '../../../../test/flushPromises';
import { discardTimer, pauseTimer, startTimer } from '../../../store/timer/timerThunks';

const ONGOING_ID = 'timer/ongoing';
const QUESTION_ID = 'timer/question';

let phone: TestPhone;
let orderId: string;

const getOngoing = () => notifeeMock.displayed.get(ONGOING_ID)?.android;

/** Resolves when Android would end the background task. */
async function pressInKilledApp(actionId: string): Promise<void> {
  const event = notifeeMock.createPressEvent(ONGOING_ID, actionId);
  Object.assign(notifeeMock, { isInForeground: false, initialNotification: event.detail });
  phone = launchApp(phone.services);
  await notifeeMock.emit(event);
}

beforeEach(async () => {
  phone = await startNotifeePhone();
  orderId = await phone.createOrder();
  await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) }));
  await flushPromises();
});

test('schedules one question, 10 hours after the start', () => {
  expect([...notifeeMock.triggers.values()]).toMatchObject([
    { trigger: { timestamp: Date.parse('2027-01-13T18:00:00+01:00'), repeatFrequency: -1 } },
  ]);
});

test('does not ask again when the app starts after the question', async () => {
  phone.services.clock.advanceMinutes(601);
  await notifeeMock.deliver(QUESTION_ID);

  launchApp(phone.services);
  await flushPromises();

  expect(notifeeMock.triggers.size).toBe(0);
});

test('cancels the question while the timer is paused', async () => {
  await phone.dispatch(pauseTimer());
  await flushPromises();

  expect(notifeeMock.triggers.size).toBe(0);
});

test('removes every notification when the timer ends', async () => {
  phone.services.clock.advanceMinutes(600);
  await notifeeMock.deliver(QUESTION_ID);

  await phone.dispatch(discardTimer());
  await flushPromises();

  expect(notifeeMock.displayed.size).toBe(0);
});

describeOnPlatform('android', () => {
  test('displays an ongoing chronometer that a press does not dismiss', () => {
    expect(getOngoing()).toMatchObject({
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      timestamp: Date.parse('2027-01-13T08:00:00+01:00'),
    });
  });

  test('opens the app with Stop, but not with Pause', () => {
    expect(getOngoing()?.actions?.map(({ pressAction }) => pressAction)).toEqual([
      { id: 'pause' },
      { id: 'stop', launchActivity: 'default' },
    ]);
  });

  test('displays the timer again at start', async () => {
    notifeeMock.displayed.clear();

    launchApp(phone.services);
    await flushPromises();

    expect(getOngoing()?.ongoing).toBe(true);
  });

  test('offers Resume before the background task of Pause ends', async () => {
    await pressInKilledApp('pause');

    expect(getOngoing()?.actions?.map(({ title }) => title)).toEqual(['Resume', 'Stop']);
  });

  test('saves one entry when each action starts a killed app', async () => {
    phone.services.clock.advanceMinutes(120);
    await pressInKilledApp('pause');
    phone.services.clock.advanceMinutes(20);
    await pressInKilledApp('resume');
    phone.services.clock.advanceMinutes(160);
    await pressInKilledApp('stop');

    expect(phone.getOrder(orderId).entries).toMatchObject([{ breakMin: 20, durationMin: 280 }]);
  });

  test('displays an alert when Pause cannot be saved', async () => {
    phone.services.keyValueStore.setWritesFailing(true);

    await pressInKilledApp('pause');

    expect(notifeeMock.displayed.get('timer/alert')?.title).toBe('The timer was not changed');
  });
});

describeOnPlatform('ios', () => {
  test('displays nothing while the timer runs', () => {
    expect(notifeeMock.displayed.size).toBe(0);
  });
});
