import { screen } from '@testing-library/react-native';
import { startOfficePhone } from '../factories/testPhone';
import { restartApp } from '../renderApp';

test('refuses to save "Roof repair" when it has no operations', async () => {
  const { user, getData } = await restartApp(await startOfficePhone());

  await user.press(screen.getByRole('button', { name: 'Create order' }));
  await user.type(screen.getByLabelText('Title'), 'Roof repair');
  await user.press(screen.getByRole('button', { name: 'Save order' }));

  expect(await screen.findByText('Add at least one operation')).toBeOnTheScreen();
  expect(getData().orders).toEqual([]);
});
