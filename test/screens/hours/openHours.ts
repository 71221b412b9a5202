import type { Settings } from '../../../src/domain/profile/profileSchemas';
import { startOfficePhone, type TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { restartApp, type RenderedApp } from '../../renderApp';

/**
 * Today is Wednesday 2027-01-13, in week 2.
 *
 * | Date       | Order                       | Employee | Hours |
 * | 2027-01-05 | WO-0001 Bathroom renovation | Alex     | 4:00  |
 * | 2027-01-11 | WO-0001 Bathroom renovation | Alex     | 1:07  |
 * | 2027-01-12 | WO-0001 Bathroom renovation | Sam      | 2:00  |
 * | 2027-01-12 | WO-0002 Roof repair         | Alex     | 0:20  |
 */
export async function startOfficeWithHours(settings: Partial<Settings> = {}) {
  const office = await startOfficePhone(settings);
  const bathroomId = await office.createOrder();
  const roofId = await office.createOrder({ title: 'Roof repair', customerName: 'Harbour Café' });
  await office.addEntry(bathroomId, { employeeName: 'Alex', date: '2027-01-05' });
  await office.addEntry(bathroomId, {
    employeeName: 'Alex',
    date: '2027-01-11',
    end: '09:07',
    note: 'Key under the mat',
  });
  await office.addEntry(bathroomId, { employeeName: 'Sam', date: '2027-01-12', end: '10:00' });
  await office.addEntry(roofId, { employeeName: 'Alex', date: '2027-01-12', end: '08:20' });
  return { office, bathroomId, roofId };
}

/** Starts the app on the data of `phone`, and opens the Hours tab. */
export async function openHours(phone: TestPhone): Promise<RenderedApp> {
  const app = await restartApp(phone);
  await pressControl('Hours', 'tab');
  return app;
}

export async function openBook() {
  const { office, ...orderIds } = await startOfficeWithHours();
  return { app: await openHours(office), ...orderIds };
}

export async function chooseOption(chipName: string | RegExp, optionName: RegExp) {
  await pressControl(chipName);
  await pressControl(optionName, 'radio');
}
