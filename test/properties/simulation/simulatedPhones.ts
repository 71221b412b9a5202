import { createRandom } from '../../../benchmark/data/random';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { startEmployeePhone, startOfficePhone, type TestPhone } from '../../factories/testPhone';

/** Berlin changes to summer time within the simulated days. */
const START = '2027-03-26T07:00:00+01:00';

const EMPLOYEES = [
  { displayName: 'Alex', roundingMin: 15, timeZone: 'Europe/Berlin' },
  { displayName: 'Jörg Weiß', roundingMin: 5, timeZone: 'America/New_York' },
  { displayName: 'Priya', roundingMin: 0, timeZone: 'Asia/Kolkata' },
] as const;

export interface SimulatedPhones {
  office: TestPhone;
  employees: TestPhone[];
  orderIds: string[];
  /** Every times file and code ever sent. The office imports each any number of times, or never. */
  messages: string[];
}

/** One office, and three employees who have received its two orders. */
export async function startSimulatedPhones(): Promise<SimulatedPhones> {
  const { createId } = createRandom(1);
  const createServices = (timeZone: string) =>
    createFakeServices({ clock: createFakeClock({ now: START, timeZone }), createId });

  const office = await startOfficePhone({ roundingMin: 15 }, createServices('Australia/Sydney'));
  const orderIds = [await office.createOrder(), await office.createOrder({ title: 'Roof repair' })];
  const orderFiles = await Promise.all(orderIds.map(office.handOut));
  const employees = await Promise.all(
    EMPLOYEES.map(async ({ timeZone, ...settings }) => {
      const employee = await startEmployeePhone(settings, createServices(timeZone));
      await Promise.all(orderFiles.map(employee.importText));
      return employee;
    }),
  );
  return { office, employees, orderIds, messages: [] };
}

export function advanceClocks({ office, employees }: SimulatedPhones, minutes: number): void {
  [office, ...employees].forEach(phone => phone.services.clock.advanceMinutes(minutes));
}
