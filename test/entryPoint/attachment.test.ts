import { screen } from '@testing-library/react-native';
import { fileSystemMock } from '../device/fileSystemMock';
import { linkingMock } from '../device/linkingMock';
import { readSample } from '../factories/samples';
import { startEmployeePhone } from '../factories/testPhone';
import { installPhoneData, launchApp } from './launchApp';

test('previews the order when its attachment launches the app', async () => {
  await installPhoneData(await startEmployeePhone());
  linkingMock.initialUrl = fileSystemMock.addExternalFile('WO-0012.whorder', readSample('order'));

  await launchApp();

  expect(await screen.findByText('Bathroom renovation')).toBeOnTheScreen();
});
