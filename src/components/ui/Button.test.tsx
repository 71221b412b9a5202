import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from './Button';

async function pressSaveTwice() {
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('ignores a second press while the first is pending', async () => {
  const handlePress = jest.fn(() => new Promise(() => {}));
  renderComponent(<Button label="Save" onPress={handlePress} />);

  await pressSaveTwice();

  expect(handlePress).toHaveBeenCalledTimes(1);
});

test('accepts a second press after the first has finished', async () => {
  const handlePress = jest.fn(() => Promise.resolve());
  renderComponent(<Button label="Save" onPress={handlePress} />);

  await pressSaveTwice();

  expect(handlePress).toHaveBeenCalledTimes(2);
});
