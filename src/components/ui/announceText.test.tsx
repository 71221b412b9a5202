import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Banner } from './Banner';
import { Button } from './Button';
import { FieldError } from './fields/FieldError';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const listAnnouncements = () => announce.mock.calls.map(([text]) => text);

function SaveButton() {
  const showSnackbar = useSnackbar();
  return <Button label="Save" onPress={() => showSnackbar('Saved')} />;
}

beforeEach(() => announce.mockClear());

test('announces an error banner when it appears', () => {
  renderComponent(<Banner tone="error" title="Not imported" message="The file is too large" />);

  expect(listAnnouncements()).toEqual(['Not imported. The file is too large']);
});

test('announces nothing when a neutral banner appears', () => {
  renderComponent(<Banner message="Nothing to send" />);

  expect(listAnnouncements()).toEqual([]);
});

test("announces a field's error when it appears", () => {
  renderComponent(<FieldError error="Enter a name" />);

  expect(listAnnouncements()).toEqual(['Enter a name']);
});

test('announces the message when a snackbar opens', async () => {
  renderComponent(<SaveButton />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(listAnnouncements()).toEqual(['Saved']);
});
