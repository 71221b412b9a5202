import { startTimer } from '../../../src/store/timer/timerThunks';
import { startOfficePhone, type TestPhone } from '../../factories/testPhone';

/** One order with 4:00 h that are neither sent nor invoiced. */
export async function startPhoneWithEntry(): Promise<TestPhone> {
  const phone = await startOfficePhone();
  await phone.addEntry(await phone.createOrder());
  return phone;
}

export async function startPhoneWithTimer(): Promise<TestPhone> {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();
  await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) }));
  return phone;
}
