import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { describeOnPlatform } from '../../../../test/device/describeOnPlatform';
import { renderComponent } from '../../../../test/renderComponent';
import { useRunAction } from '../../../hooks/useRunAction';
import { fail } from '../../../utils/result';
import { Button } from '../Button';
import { BottomSheet } from './BottomSheet';

function SheetWithFailingAction() {
  const [isVisible, setIsVisible] = useState(true);
  const runAction = useRunAction();
  return (
    <BottomSheet isVisible={isVisible} title="Your name" onClose={() => setIsVisible(false)}>
      <Button label="Save" onPress={() => runAction(Promise.resolve(fail('nameTooLong')))} />
    </BottomSheet>
  );
}

async function openErrorAboveSheet() {
  renderComponent(<SheetWithFailingAction />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('closes when the scrim is pressed', async () => {
  renderComponent(<SheetWithFailingAction />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByRole('heading')).toBeNull();
});

test('shows the failure of an action above the open sheet', async () => {
  await openErrorAboveSheet();

  expect(screen.getByRole('alert')).toHaveTextContent(/40 characters/);
});

test('exposes only the topmost sheet to screen readers', async () => {
  await openErrorAboveSheet();

  expect(screen.getByRole('heading')).toHaveTextContent('That did not work');
});

describeOnPlatform('android', () => {
  test('closes only the topmost sheet when the back button is pressed', async () => {
    await openErrorAboveSheet();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('heading')).toHaveTextContent('Your name');
  });
});
