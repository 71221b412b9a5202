import { startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { chooseFromMenu } from '../../pressControl';
import { openOrder } from '../orderDetail/openOrder';

/** The employee has 4:00 h and 2.5 kg of grout on the order. */
export async function startPhonesWithWork() {
  const phones = await startPhonesWithOrder();
  const materials = [{ name: 'Grout', quantity: 2.5, unit: 'kg' }];
  return { ...phones, entry: await phones.employee.addEntry(phones.orderId, { materials }) };
}

export async function openOrderAction(phone: TestPhone, actionName: string) {
  const app = await openOrder(phone);
  await chooseFromMenu(actionName);
  return app;
}
