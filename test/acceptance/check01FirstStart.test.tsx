import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

test('shows an empty list of orders after Office and the name Dana are chosen', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('radio', { name: 'Office' }));
  await user.type(screen.getByLabelText('Your name'), 'Dana');
  await user.press(screen.getByRole('button', { name: 'Get started' }));

  expect(await screen.findByText('No work orders yet')).toBeOnTheScreen();
  expect(screen.getByText('Dana · Office')).toBeOnTheScreen();
});
