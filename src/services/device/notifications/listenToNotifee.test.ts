import '../../../../test/device/mockDeviceLibraries';
import { createFakeClock, type FakeClock } from '../../../../dev/fakes/createFakeClock';
import { createFakeLogger } from '../../../../dev/fakes/createFakeLogger';
import { notifeeMock } from '../../../../test/device/notifeeMock';
import { flushPromises } from '../../../../test/flushPromises';
import { listenToNotifee } from './listenToNotifee';
import { EventType } from './notifee';

const notification = { id: 'reminder/1/daily', data: { orderId: 'order-1' } };
const detail = { notification, pressAction: { id: 'default' } };
const pressEvent = { type: EventType.PRESS, detail };

let clock: FakeClock;

function listenForOpens(): jest.Mock {
  const handleOpen = jest.fn();
  listenToNotifee(clock, createFakeLogger()).opens.setHandler(handleOpen);
  return handleOpen;
}

beforeEach(() => {
  clock = createFakeClock();
});

test.each([true, false])('reports a tap when isInForeground is %s', async isInForeground => {
  notifeeMock.isInForeground = isInForeground;
  const handleOpen = listenForOpens();

  await notifeeMock.emit(pressEvent);

  expect(handleOpen.mock.calls).toEqual([['order-1']]);
});

test('reports a tap that only the initial notification holds', async () => {
  notifeeMock.initialNotification = detail;

  const handleOpen = listenForOpens();
  await flushPromises();

  expect(handleOpen.mock.calls).toEqual([['order-1']]);
});

test('reports a tap once when it arrives in two ways', async () => {
  notifeeMock.initialNotification = detail;
  const handleOpen = listenForOpens();

  await notifeeMock.emit(pressEvent);
  await flushPromises();

  expect(handleOpen).toHaveBeenCalledTimes(1);
});

test('reports a later tap on the same reminder', async () => {
  const handleOpen = listenForOpens();
  await notifeeMock.emit(pressEvent);

  clock.advanceMinutes(1);
  await notifeeMock.emit(pressEvent);

  expect(handleOpen).toHaveBeenCalledTimes(2);
});

test('ignores the old notification of a start from the recent apps', async () => {
  notifeeMock.initialNotification = { notification };

  const handleOpen = listenForOpens();
  await flushPromises();

  expect(handleOpen).not.toHaveBeenCalled();
});

test('logs a handler that fails', async () => {
  const logger = createFakeLogger();
  listenToNotifee(clock, logger).opens.setHandler(() => Promise.reject(new Error('failed')));

  await notifeeMock.emit(pressEvent);

  expect(logger.errors).toMatchObject([{ message: 'Handling a notification event failed' }]);
});
