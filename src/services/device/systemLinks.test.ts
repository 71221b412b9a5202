import '../../../test/device/mockDeviceLibraries';
import { describeOnPlatform } from '../../../test/device/describeOnPlatform';
import { linkingMock } from '../../../test/device/linkingMock';
import { systemLinks } from './systemLinks';

const ADDRESS = 'Mühlweg 3 & 5, #2';
const ENCODED_ADDRESS = 'M%C3%BChlweg%203%20%26%205%2C%20%232';

test('opens the settings of the app', async () => {
  await systemLinks.openAppSettings();

  expect(linkingMock.openedUrls).toEqual(['app-settings:']);
});

test.each([
  { phoneNumber: '030 / 123-456', expectedUrl: 'tel:030123456' },
  { phoneNumber: '(030) 123456', expectedUrl: 'tel:030123456' },
  { phoneNumber: '+49 (0) 30 123456', expectedUrl: 'tel:+4930123456' },
  { phoneNumber: '(0)30 123456', expectedUrl: 'tel:030123456' },
  { phoneNumber: '*21*123#', expectedUrl: 'tel:21123' },
])('opens $expectedUrl for $phoneNumber', async ({ phoneNumber, expectedUrl }) => {
  await systemLinks.openDialer(phoneNumber);

  expect(linkingMock.openedUrls).toEqual([expectedUrl]);
});

test('rejects when no app handles the link', async () => {
  linkingMock.hasHandlerApp = false;

  await expect(systemLinks.openMap(ADDRESS)).rejects.toThrow('Unable to open URL');
});

describeOnPlatform('ios', () => {
  test('searches Apple Maps for the encoded address', async () => {
    await systemLinks.openMap(ADDRESS);

    expect(linkingMock.openedUrls).toEqual([`https://maps.apple.com/?q=${ENCODED_ADDRESS}`]);
  });
});

describeOnPlatform('android', () => {
  test('searches any map app for the encoded address', async () => {
    await systemLinks.openMap(ADDRESS);

    expect(linkingMock.openedUrls).toEqual([`geo:0,0?q=${ENCODED_ADDRESS}`]);
  });
});
