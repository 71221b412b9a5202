import { screen } from '@testing-library/react-native';
import type { TestPhone } from '../../factories/testPhone';
import { advanceTimers, restartApp } from '../../renderApp';

export async function openSettings(phone: TestPhone) {
  const app = await restartApp(phone);

  /** A row's name is its title and subtitle, so rows need a pattern. */
  async function pressButton(name: string | RegExp) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers();
  }

  async function replaceText(label: string, text: string) {
    await app.user.paste(screen.getByLabelText(label), text);
  }

  await pressButton('Settings');
  return { ...app, pressButton, replaceText };
}
