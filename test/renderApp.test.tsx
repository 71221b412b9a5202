import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from './renderApp';

test('opens the Orders tab when the storage holds a profile', async () => {
  await renderApp({ data: 'office' });

  expect(screen.getByRole('tab', { name: 'Orders' })).toBeSelected();
});

test('switches to a tab that is pressed', async () => {
  const { user } = await renderApp({ data: 'office' });

  await user.press(screen.getByRole('tab', { name: 'Hours' }));

  expect(screen.getByRole('tab', { name: 'Hours' })).toBeSelected();
});

test("reads the first phone's own data when it restarts after a second phone ran", async () => {
  const office = await renderApp({ data: 'office' });
  await renderApp({ data: 'employee' });

  const { store } = await restartApp(office);

  expect(store.getState().data).toEqual(office.store.getState().data);
});
