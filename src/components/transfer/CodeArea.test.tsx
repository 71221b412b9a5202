import { screen } from '@testing-library/react-native';
import { advanceTimers } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { CodeArea } from './CodeArea';

/** No QR code holds more than 2,953 bytes, so the library reports an error. */
const UNENCODABLE_TEXT = 'x'.repeat(3_000);

function renderCodeArea(text: string) {
  const onShown = jest.fn();
  jest.useFakeTimers();
  renderComponent(<CodeArea text={text} label="Code" tooLargeHint="" onShown={onShown} />);
  return { onShown };
}

test('shows progress until the transition has ended', () => {
  renderCodeArea('{}');

  expect(screen.getByRole('progressbar', { name: 'Drawing the code' })).toBeOnTheScreen();
});

test('does not call onShown before the code is drawn', () => {
  const { onShown } = renderCodeArea('{}');

  expect(onShown).not.toHaveBeenCalled();
});

test('shows the too-large message when encoding fails', async () => {
  renderCodeArea(UNENCODABLE_TEXT);

  await advanceTimers();

  expect(screen.getByText('Too large for QR, use e-mail')).toBeOnTheScreen();
});

test('does not call onShown when encoding fails', async () => {
  const { onShown } = renderCodeArea(UNENCODABLE_TEXT);

  await advanceTimers();

  expect(onShown).not.toHaveBeenCalled();
});
