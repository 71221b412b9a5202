import { screen } from '@testing-library/react-native';
import { startOfficeWithAllRecords } from '../../factories/allRecords';
import type { TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { openSettings } from './openSettings';
import { startPhoneWithEntry, startPhoneWithTimer } from './settingsPhones';

async function openDeleteSheet(phone: TestPhone) {
  const app = await openSettings(phone);
  await pressControl(/^Delete all data/);
  return app;
}

test('names the unsent and the uninvoiced hours', async () => {
  await openDeleteSheet(await startOfficeWithAllRecords());

  expect(screen.getByLabelText('Not sent, 1:30 h')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Not invoiced, [−-]0:30 h$/)).toBeOnTheScreen();
});

test('names a running timer', async () => {
  await openDeleteSheet(await startPhoneWithTimer());

  expect(screen.getByText('The running timer and its time are deleted too.')).toBeOnTheScreen();
});

test.each(['', 'DELET', 'delete'])('stays disabled when "%s" is typed', async text => {
  const app = await openDeleteSheet(await startPhoneWithEntry());

  await app.replaceText('Type “DELETE” to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
});

test('shows Welcome after DELETE is typed and confirmed', async () => {
  const app = await openDeleteSheet(await startPhoneWithTimer());

  await app.replaceText('Type “DELETE” to confirm', 'DELETE');
  await pressControl('Delete all');

  expect(screen.getByRole('button', { name: 'Restore from export' })).toBeOnTheScreen();
  expect(app.getData()).toMatchObject({ profile: null, orders: [], timer: null });
});

test('shows the failure and keeps the data when the write fails', async () => {
  const app = await openDeleteSheet(await startPhoneWithEntry());
  app.services.keyValueStore.setWritesFailing(true);

  await app.replaceText('Type “DELETE” to confirm', 'DELETE');
  await pressControl('Delete all');

  expect(screen.getByText(/^Could not save, and nothing was changed/)).toBeOnTheScreen();
  expect(app.getData().orders).toHaveLength(1);
});

test('exports first without closing the question', async () => {
  const app = await openDeleteSheet(await startPhoneWithEntry());

  await pressControl('Export first');

  expect(app.services.filePicker.savedFiles).toHaveLength(1);
  expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
});
