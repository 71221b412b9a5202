import { screen, userEvent } from '@testing-library/react-native';
import { advanceTimers } from './renderApp';

/** Presses the control with this accessible name, and lets the animations that follow finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/** Chooses an action from the menu in a screen's header. */
export async function chooseFromMenu(name: string): Promise<void> {
  await pressControl('More actions');
  await pressControl(name);
}
