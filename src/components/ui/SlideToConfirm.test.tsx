import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { SlideToConfirm } from './SlideToConfirm';

test('confirms without a slide when the alternative button is pressed', async () => {
  const handleConfirm = jest.fn();
  renderComponent(<SlideToConfirm label="Slide to mark done" onConfirm={handleConfirm} />);

  await userEvent.press(screen.getByRole('button', { name: 'Tap to confirm instead' }));

  expect(handleConfirm).toHaveBeenCalledTimes(1);
});
