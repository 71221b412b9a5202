import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';

const AREA_HEIGHT = 800;
const BOTTOM_INSET = 34;

function emitKeyboardEvents(change: 'Show' | 'Hide', screenY: number): void {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  act(() =>
    phases.forEach(phase =>
      DeviceEventEmitter.emit(`keyboard${phase}${change}`, { endCoordinates: { screenY } }),
    ),
  );
}

const openKeyboard = (top: number) => emitKeyboardEvents('Show', top);
const closeKeyboard = () => emitKeyboardEvents('Hide', AREA_HEIGHT);

function renderArea(): void {
  render(<KeyboardAvoidingArea bottomInset={BOTTOM_INSET} style={null} children={null} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: AREA_HEIGHT } } });
}

afterEach(closeKeyboard);

test.each([
  { name: 'covers the content', keyboardTop: 500, expectedPadding: 266 },
  { name: 'covers only the bottom inset', keyboardTop: 780, expectedPadding: 0 },
  { name: 'is reported at 0', keyboardTop: 0, expectedPadding: 0 },
])('pads by $expectedPadding when the keyboard $name', ({ keyboardTop, expectedPadding }) => {
  renderArea();

  openKeyboard(keyboardTop);

  expect(screen.root).toHaveStyle({ paddingBottom: expectedPadding });
});

test('pads when the keyboard was open before it mounted', () => {
  openKeyboard(500);

  renderArea();

  expect(screen.root).toHaveStyle({ paddingBottom: 266 });
});

test('removes the padding when the keyboard closes', () => {
  renderArea();
  openKeyboard(500);

  closeKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
