import { screen } from '@testing-library/react-native';
import type { TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { restartApp } from '../../renderApp';

export async function openSettings(phone: TestPhone) {
  const app = await restartApp(phone);

  async function replaceText(label: string, text: string) {
    await app.user.paste(screen.getByLabelText(label), text);
  }

  await pressControl('Settings');
  return { ...app, replaceText };
}
