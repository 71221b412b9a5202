import { screen } from '@testing-library/react-native';
import { startOfficePhone } from '../factories/testPhone';
import { installPhoneData, launchApp } from './launchApp';

test('opens the Orders tab when the device storage has a profile', async () => {
  await installPhoneData(await startOfficePhone());

  await launchApp();

  expect(await screen.findByRole('tab', { name: 'Orders' })).toBeSelected();
});
