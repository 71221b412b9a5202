import { screen } from '@testing-library/react-native';
import { addReminder } from '../../factories/reminders';
import { startOfficePhone, type TestPhone } from '../../factories/testPhone';
import { pickDate, pickTime } from '../../pickers';
import { pressControl } from '../../pressControl';
import { type RenderedApp, restartApp } from '../../renderApp';

const PAST_ERROR = 'Choose a time in the future';

let phone: TestPhone;
let app: RenderedApp;

async function openEditor(buttonName: string | RegExp = 'Add reminder'): Promise<void> {
  app = await restartApp(phone);
  await app.user.press(screen.getByRole('tab', { name: 'Reminders' }));
  await pressControl(buttonName);
}

async function openEditorWithTitle(): Promise<void> {
  await openEditor();
  await app.user.paste(screen.getByLabelText('Title'), 'Call back');
}

beforeEach(async () => {
  phone = await startOfficePhone();
});

test('saves every field', async () => {
  await openEditorWithTitle();
  await app.user.paste(screen.getByLabelText('Message'), 'About the tiles');
  await pickDate('Date', '2027-01-18');
  await pickTime('Time', '16:30');
  await pressControl('Weekdays');

  await pressControl('Save');

  expect(app.getData().reminders).toMatchObject([
    {
      title: 'Call back',
      body: 'About the tiles',
      fireAt: '2027-01-18T16:30:00+01:00',
      repeat: 'weekdays',
      enabled: true,
    },
  ]);
});

test('asks for a title', async () => {
  await openEditor();

  await pressControl('Save');

  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
});

test('refuses a time in the past', async () => {
  await openEditorWithTitle();
  await pickTime('Time', '07:59');

  await pressControl('Save');

  expect(screen.getByText(PAST_ERROR)).toBeOnTheScreen();
});

test('clears the error about the past when the reminder repeats', async () => {
  await openEditorWithTitle();
  await pickTime('Time', '07:59');
  await pressControl('Save');

  await pressControl('Daily');

  expect(screen.queryByText(PAST_ERROR)).not.toBeOnTheScreen();
});

test('saves the reminder and says so when the permission is refused', async () => {
  phone.services.notificationPermission.setAccess({ permission: 'undetermined' });
  phone.services.notificationPermission.dialogAnswer = 'denied';
  await openEditorWithTitle();

  await pressControl('Save');

  expect(screen.getByText('Saved, but notifications are blocked')).toBeOnTheScreen();
});

test('keeps the input when the write fails', async () => {
  await openEditorWithTitle();
  phone.services.keyValueStore.failNextWrite();

  await pressControl('Save');
  await pressControl('OK');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call back');
});

test('asks before changes are discarded', async () => {
  await openEditorWithTitle();

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('changes an existing reminder', async () => {
  const { id } = await addReminder(phone);
  await openEditor(/^Pick up tile adhesive/);
  await pickTime('Time', '09:15');

  await pressControl('Save');

  expect(app.getData().reminders).toMatchObject([{ id, fireAt: '2027-01-14T09:15:00+01:00' }]);
});

test('deletes an existing reminder', async () => {
  await addReminder(phone);
  await openEditor(/^Pick up tile adhesive/);

  await pressControl('Delete reminder');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

test('links the order from which "Remind me" was chosen', async () => {
  const orderId = await phone.createOrder();
  app = await restartApp(phone);
  await pressControl(/Bathroom renovation/);
  await pressControl('More actions');
  await pressControl(/^Remind me/);

  await pressControl('Save');

  expect(app.getData().reminders).toMatchObject([{ title: 'Bathroom renovation', orderId }]);
});
