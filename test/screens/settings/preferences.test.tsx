import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { startEmployeePhone, startOfficePhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { openSettings } from './openSettings';

const openOfficeSettings = async () => openSettings(await startOfficePhone());

describe('the profile', () => {
  test('saves the role at once, and keeps the orders', async () => {
    const phone = await startOfficePhone();
    await phone.createOrder();
    const app = await openSettings(phone);

    await app.user.press(screen.getByRole('radio', { name: 'Employee' }));

    expect(app.getProfile().role).toBe('employee');
    expect(app.getData().orders).toEqual(phone.getData().orders);
  });

  test('saves the trimmed name when the field is left', async () => {
    const app = await openOfficeSettings();

    await app.replaceText('Your name', ' Dana Weiß ');

    expect(app.getProfile().displayName).toBe('Dana Weiß');
  });

  test('saves the name when the screen is left while typing', async () => {
    const app = await openOfficeSettings();
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Kim');

    await pressControl('Back');

    expect(app.getProfile().displayName).toBe('Kim');
  });

  test.each([
    { name: 'blank', text: ' ', expected: 'Enter a name' },
    { name: '41 characters', text: 'x'.repeat(41), expected: 'Shorten the name to 40 characters' },
  ])(
    'shows an error and keeps the stored name when the name is $name',
    async ({ text, expected }) => {
      const app = await openOfficeSettings();

      await app.replaceText('Your name', text);

      expect(screen.getByRole('alert')).toHaveTextContent(expected, { exact: false });
      expect(app.getProfile().displayName).toBe('Dana');
    },
  );

  test('asks before leaving with an invalid name', async () => {
    const app = await openOfficeSettings();
    await app.replaceText('Your name', 'x'.repeat(41));

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the typed name when the write fails', async () => {
    const app = await openOfficeSettings();
    app.services.keyValueStore.failNextWrite();

    await app.replaceText('Your name', 'Kim');
    await pressControl('OK');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Kim');
  });
});

describe('a typed setting', () => {
  test.each([
    { row: /^Default break/, label: 'Minutes', text: '30', expected: 'Default break, 30 minutes' },
    {
      row: /^Send reports to/,
      label: 'E-mail address',
      text: 'a@example.com',
      expected: 'Send reports to, a@example.com',
    },
    {
      row: /^Letterhead/,
      label: 'Business name',
      text: 'Weiß GmbH',
      expected: 'Letterhead, Weiß GmbH',
    },
    {
      row: /^Letterhead/,
      label: 'Contact line',
      text: '030 1234',
      expected: 'Letterhead, 030 1234',
    },
    { row: /^Order numbers/, label: 'Prefix', text: 'A-', expected: 'Order numbers, Next: A-0001' },
    {
      row: /^Order numbers/,
      label: 'Next number',
      text: '120',
      expected: 'Order numbers, Next: WO-0120',
    },
  ])('shows the saved $label in its row', async ({ row, label, text, expected }) => {
    const app = await openOfficeSettings();
    await pressControl(row);

    await app.replaceText(label, text);
    await pressControl('Save');

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  });

  test.each([
    {
      row: /^Default break/,
      label: 'Minutes',
      text: '241',
      expected: 'Enter whole minutes from 0 to 240',
    },
    {
      row: /^Send reports to/,
      label: 'E-mail address',
      text: 'office',
      expected: 'Enter one e-mail address, like office@example.com',
    },
    {
      row: /^Order numbers/,
      label: 'Next number',
      text: '11',
      expected: 'Enter 12 or more, so that no number is used twice',
    },
  ])('refuses $text as $label at the field', async ({ row, label, text, expected }) => {
    const phone = await startOfficePhone({ nextOrderNumber: 12 });
    const app = await openSettings(phone);
    await pressControl(row);

    await app.replaceText(label, text);
    await pressControl('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(app.getProfile()).toEqual(phone.getProfile());
  });

  test('removes the report recipient when its field is emptied', async () => {
    const app = await openSettings(await startOfficePhone({ reportEmail: 'a@example.com' }));
    await pressControl(/^Send reports to/);

    await app.replaceText('E-mail address', '');
    await pressControl('Save');

    expect(app.getProfile().reportEmail).toBeNull();
  });

  test('previews the next order number while it is typed', async () => {
    const app = await openOfficeSettings();
    await pressControl(/^Order numbers/);

    await app.replaceText('Prefix', '2027/');

    expect(screen.getByText('The next order will be 2027/0001')).toBeOnTheScreen();
  });

  test('keeps the text when the user cancels and then keeps editing', async () => {
    const app = await openOfficeSettings();
    await pressControl(/^Letterhead/);
    await app.replaceText('Business name', 'Weiß GmbH');

    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Weiß GmbH');
  });
});

describe('a chosen setting', () => {
  test.each([
    { row: /^Rounding/, option: /^Up to the next 15/, expected: { roundingMin: 15 } },
    { row: /^Table format/, option: /^Semicolons/, expected: { csvFormat: 'semicolon' } },
  ])('saves $expected at once', async ({ row, option, expected }) => {
    const app = await openOfficeSettings();
    await pressControl(row);

    await app.user.press(screen.getByRole('radio', { name: option }));

    expect(app.getProfile()).toMatchObject(expected);
  });

  test('shows the screen in German when Deutsch is chosen', async () => {
    const app = await openOfficeSettings();
    await pressControl(/^Language/);

    await app.user.press(screen.getByRole('radio', { name: 'Deutsch' }));

    expect(await screen.findByRole('heading', { name: 'Optionen' })).toBeOnTheScreen();
  });
});

test('offers no order numbers to an employee', async () => {
  await openSettings(await startEmployeePhone());

  expect(screen.queryByRole('button', { name: /^Order numbers/ })).not.toBeOnTheScreen();
});

test('shows the version of package.json', async () => {
  await openOfficeSettings();

  expect(screen.getByText(`Craftslip ${version}`)).toBeOnTheScreen();
});

test('shows a licence’s components from the privacy page', async () => {
  await openOfficeSettings();

  await pressControl(/^Privacy and licences/);
  await pressControl(/^SIL Open Font License/);

  expect(screen.getByText('© 2020 The Inter Project Authors')).toBeOnTheScreen();
});
