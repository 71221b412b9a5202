import { screen, userEvent } from '@testing-library/react-native';
import { fileSystemMock } from '../device/fileSystemMock';
import { linkingMock } from '../device/linkingMock';
import { readSample } from '../factories/samples';
import { launchApp } from './launchApp';

test('previews the order after Welcome when its attachment launches a fresh install', async () => {
  linkingMock.initialUrl = fileSystemMock.addExternalFile('WO-0012.whorder', readSample('order'));
  await launchApp();

  await userEvent.press(screen.getByRole('radio', { name: 'Employee' }));
  await userEvent.paste(screen.getByLabelText('Your name'), 'Alex');
  await userEvent.press(screen.getByRole('button', { name: 'Get started' }));

  expect(await screen.findByText('Bathroom renovation')).toBeOnTheScreen();
});
