import { screen } from '@testing-library/react-native';
import { startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { advanceTimers, restartApp } from '../../renderApp';

/** The employee has 4:00 h and 2.5 kg of grout on the order. */
export async function startPhonesWithWork() {
  const phones = await startPhonesWithOrder();
  const materials = [{ name: 'Grout', quantity: 2.5, unit: 'kg' }];
  return { ...phones, entry: await phones.employee.addEntry(phones.orderId, { materials }) };
}

export async function openOrder(phone: TestPhone) {
  const app = await restartApp(phone);
  await app.user.press(screen.getByText('Bathroom renovation'));
  await advanceTimers();

  async function pressButton(name: string) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers();
  }

  return { ...app, pressButton };
}

export async function openOrderAction(phone: TestPhone, actionName: string) {
  const app = await openOrder(phone);
  await app.pressButton('More actions');
  await app.pressButton(actionName);
  return app;
}
