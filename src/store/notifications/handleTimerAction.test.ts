import { buildOrderFormValues } from '../../../test/factories/formValues';
import { startOfficePhone, startPhone, type TestPhone } from '../../../test/factories/testPhone';
import { updateOrder } from '../orders/orderThunks';
import { updateSettings } from '../profile/profileThunks';
import { startTimer } from '../timer/timerThunks';
import { handleTimerAction } from './handleTimerAction';
import { selectNotificationDestination } from './notificationsSlice';
import { waitForNotifications } from './syncNotifications';

let phone: TestPhone;
let orderId: string;

const getDestination = () => selectNotificationDestination(phone.store.getState());
const getNotification = () => phone.services.timerNotifier.notification;

async function pressAfter(minutes: number, action: 'pause' | 'resume' | 'stop'): Promise<void> {
  phone.services.clock.advanceMinutes(minutes);
  await phone.services.timerNotifier.pressAction(action);
}

beforeEach(async () => {
  phone = await startOfficePhone();
  phone.services.notificationPermission.setAccess({ permission: 'undetermined' });
  orderId = await phone.createOrder();
  await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) }));
  await new Promise(setImmediate);
});

describe('the timer notification', () => {
  test('names the operation and the order', () => {
    expect(getNotification()).toMatchObject({
      title: 'Tiling',
      body: 'WO-0001 Bathroom renovation',
    });
  });

  test('asks 10 hours after the start whether the timer should still run', () => {
    expect(getNotification()?.question).toMatchObject({
      title: 'Should the timer still run?',
      epochMs: Date.parse('2027-01-13T18:00:00+01:00'),
    });
  });

  test('asks at 10 hours of running time when the tenth hour falls into a pause', async () => {
    await pressAfter(9 * 60, 'pause');
    await pressAfter(2 * 60, 'resume');

    expect(getNotification()?.question?.epochMs).toBe(Date.parse('2027-01-13T20:00:00+01:00'));
  });

  test('follows a change of the order’s title', async () => {
    const { operations } = phone.getOrder(orderId).order;
    const values = buildOrderFormValues({ title: 'Kitchen', operations: [...operations] });

    await phone.dispatch(updateOrder(orderId, values));
    await phone.dispatch(waitForNotifications());

    expect(getNotification()?.body).toBe('WO-0001 Kitchen');
  });

  test('follows a change of language', async () => {
    await phone.dispatch(updateSettings({ language: 'de' }));
    await phone.dispatch(waitForNotifications());

    expect(getNotification()?.actions.map(({ label }) => label)).toEqual(['Pause', 'Stopp']);
  });

  test('shows a fixed time and asks nothing while paused', async () => {
    await pressAfter(67, 'pause');

    expect(getNotification()).toMatchObject({
      title: 'Paused at 1:07:00 · Tiling',
      countFromEpochMs: null,
      question: null,
    });
  });

  test('leaves the pause out of the running time after Resume', async () => {
    await pressAfter(60, 'pause');
    await pressAfter(20, 'resume');

    expect(getNotification()?.countFromEpochMs).toBe(Date.parse('2027-01-13T08:20:00+01:00'));
  });

  test('goes when the timer is stopped', async () => {
    await pressAfter(60, 'stop');

    expect(getNotification()).toBeNull();
  });
});

describe('handleTimerAction', () => {
  test('saves the pause as the entry’s break', async () => {
    await pressAfter(120, 'pause');
    await pressAfter(20, 'resume');
    await pressAfter(160, 'stop');

    expect(phone.getOrder(orderId).entries).toMatchObject([{ breakMin: 20, durationMin: 280 }]);
  });

  test('keeps the timer and opens the review when Stop needs a question', async () => {
    await pressAfter(17 * 60, 'stop');

    expect(phone.getData().timer).not.toBeNull();
    expect(getDestination()).toEqual({ type: 'timerReview' });
  });

  test('alerts when Resume needs a question', async () => {
    await pressAfter(0, 'pause');
    await pressAfter(5 * 60, 'resume');

    expect(phone.services.timerNotifier.alert?.title).toBe('The timer was not changed');
  });

  test('alerts when Pause cannot be saved', async () => {
    phone.services.keyValueStore.setWritesFailing(true);

    await pressAfter(60, 'pause');

    expect(phone.services.timerNotifier.alert?.title).toBe('The timer was not changed');
  });

  test('alerts when storage is unreadable at Pause', async () => {
    phone.services.keyValueStore.setReadsFailing(true);
    phone = await startPhone(phone.services);

    await pressAfter(60, 'pause');

    expect(phone.services.timerNotifier.alert?.title).toBe('The timer was not changed');
  });

  test('ignores a press that belongs to an earlier timer', async () => {
    const { timer } = phone.getData();

    await phone.dispatch(handleTimerAction({ action: 'pause', entryId: crypto.randomUUID() }));

    expect(phone.getData().timer).toBe(timer);
  });
});
