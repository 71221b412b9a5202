import { screen } from '@testing-library/react-native';
import { pressControl } from '../../pressControl';
import { restartApp } from '../../renderApp';
import { openSettings } from './openSettings';
import { startPhoneWithEntry, startPhoneWithTimer } from './settingsPhones';

test('shows the date of the export after the file is saved', async () => {
  await openSettings(await startPhoneWithEntry());

  await pressControl('Export all data, Not exported yet');

  expect(screen.getByText('Export saved')).toBeOnTheScreen();
  expect(screen.getByText('Last exported today')).toBeOnTheScreen();
});

test('shows progress until the dialog is answered', async () => {
  const app = await openSettings(await startPhoneWithEntry());
  jest.spyOn(app.services.filePicker, 'saveFile').mockReturnValue(new Promise(() => {}));

  await pressControl(/^Export all data/);

  expect(screen.getByRole('progressbar', { name: 'Exporting your data' })).toBeOnTheScreen();
});

test('claims no export when the dialog is cancelled', async () => {
  const app = await openSettings(await startPhoneWithEntry());
  app.services.filePicker.cancelNextDialog();

  await pressControl(/^Export all data/);

  expect(screen.queryByText('Export saved')).not.toBeOnTheScreen();
  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
});

test('says that a running timer is not in the export', async () => {
  await openSettings(await startPhoneWithTimer());

  await pressControl(/^Export all data/);

  expect(screen.getByText('Export saved. The running timer is not in it')).toBeOnTheScreen();
});

test('removes the prompt on Orders once Office has exported', async () => {
  const phone = await startPhoneWithEntry();
  phone.services.clock.setTime('2027-02-12T08:00:00+01:00');
  const { user, services } = await restartApp(phone);

  await user.press(screen.getByRole('button', { name: 'Export now' }));

  expect(await screen.findByText('Export saved')).toBeOnTheScreen();
  expect(services.filePicker.savedFiles).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Export now' })).not.toBeOnTheScreen();
});
