import '../../../../test/device/mockDeviceLibraries';
import { Linking } from 'react-native';
import { describeOnPlatform } from '../../../../test/device/describeOnPlatform';
import { notifeeMock } from '../../../../test/device/notifeeMock';
import { notificationPermission } from './notificationPermission';

test.each`
  isRequestGranted | permission
  ${true}          | ${'granted'}
  ${false}         | ${'denied'}
`('reports $permission after the user’s answer', async ({ isRequestGranted, permission }) => {
  Object.assign(notifeeMock, { authorizationStatus: -1, isRequestGranted });

  await notificationPermission.request();

  expect(await notificationPermission.getAccess()).toMatchObject({ permission });
});

describeOnPlatform('android', () => {
  test('reports a blocked reminder channel', async () => {
    notifeeMock.blockedChannelIds = ['reminders'];

    expect((await notificationPermission.getAccess()).isReminderChannelBlocked).toBe(true);
  });

  test('opens the notification settings', async () => {
    await notificationPermission.openSettings();

    expect(notifeeMock.openedSettings).toEqual(['notifications']);
  });

  test('opens the alarm settings', async () => {
    await notificationPermission.openAlarmSettings();

    expect(notifeeMock.openedSettings).toEqual(['alarms']);
  });
});

describeOnPlatform('ios', () => {
  test('opens the app’s settings', async () => {
    await notificationPermission.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
