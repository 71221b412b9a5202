import { startTimer } from '../../src/store/timer/timerThunks';
import { describeOnPlatform } from '../device/describeOnPlatform';
import { notifeeMock } from '../device/notifeeMock';
import { startOfficePhone } from '../factories/testPhone';
import { unwrap } from '../factories/unwrap';
import { installPhoneData, launchInBackground, readStoredData } from './launchApp';

beforeEach(async () => {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();
  unwrap(await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) })));
  await installPhoneData(phone);
  notifeeMock.isInForeground = false;
});

describeOnPlatform('android', () => {
  test('stores the pause when Pause is pressed while no screen is mounted', async () => {
    await launchInBackground();

    await notifeeMock.emit(notifeeMock.createPressEvent('timer/ongoing', 'pause'));

    expect((await readStoredData()).timer).toMatchObject({ pausedAt: expect.any(String) });
  });
});

describeOnPlatform('ios', () => {
  test('schedules the question about a running timer before a screen is mounted', async () => {
    await launchInBackground();

    expect([...notifeeMock.triggers.keys()]).toEqual(['timer/question']);
  });
});
