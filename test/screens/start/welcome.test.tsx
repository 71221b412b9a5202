import { screen } from '@testing-library/react-native';
import { startOfficePhone } from '../../factories/testPhone';
import { renderApp, restartApp } from '../../renderApp';

async function submitWelcome(name: string) {
  const { user } = await renderApp();
  await user.press(screen.getByRole('radio', { name: 'Employee' }));
  await user.paste(screen.getByLabelText('Your name'), name);
  await user.press(screen.getByRole('button', { name: 'Get started' }));
}

test.each([
  { condition: 'blank', name: '  ', expectedMessage: 'Enter a name' },
  {
    condition: '41 characters',
    name: 'a'.repeat(41),
    expectedMessage: 'Shorten the name to 40 characters',
  },
])('refuses a name that is $condition', async ({ name, expectedMessage }) => {
  await submitWelcome(name);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('asks for the role when none is chosen', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Get started' }));
  expect(await screen.findByText('Choose Office or Employee')).toBeOnTheScreen();
});

test('offers a new employee to scan or import an order', async () => {
  await submitWelcome('Alex');
  expect(await screen.findByRole('button', { name: 'Scan or import order' })).toBeOnTheScreen();
});

test('does not look like a fresh install when the stored profile is damaged', async () => {
  const office = await startOfficePhone();
  office.services.keyValueStore.values.set('0/profile', '{"id');
  await restartApp(office);
  expect(screen.getByText('1 stored record is damaged')).toBeOnTheScreen();
});
