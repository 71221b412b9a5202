import type { Clock } from '../../src/services/Clock';
import type { AppData } from '../../src/types/appData';
import type { Role } from '../../src/types/profile';
import { addDemoReminders } from './addDemoReminders';
import { CLOSED_ORDERS } from './closedOrders';
import { createDemoPhone } from './createDemoPhone';
import { createDemoTimeline } from './createDemoTimeline';
import { OPEN_ORDERS } from './openOrders';
import { replayOrder } from './replayOrder';

const DEMO_ORDERS = [...CLOSED_ORDERS, ...OPEN_ORDERS].sort(
  (first, second) => first.number - second.number,
);
const INSTALLED_WORKDAYS_AGO = 20;

/** Sequential, so that two phones seeded by separate calls agree on every id. */
function createIdSequence(): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `de300000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

/** Replays the last four weeks of a small business, and returns what Dana and Alex have stored. */
export async function createDemoData(present: Clock): Promise<Record<Role, AppData>> {
  const timeline = createDemoTimeline(present);
  const createId = createIdSequence();
  const services = { clock: timeline, createId };
  const createEmployeePhone = (displayName: string) =>
    createDemoPhone(services, { role: 'employee', displayName, reportEmail: 'office@example.com' });

  timeline.setTime(INSTALLED_WORKDAYS_AGO, '08:00');
  const office = await createDemoPhone(services, {
    role: 'office',
    displayName: 'Dana',
    businessName: 'Weber Building Services',
    businessContact: '7 Foundry Lane · 020 7946 0000',
    reportEmail: 'accounts@example.com',
    nextOrderNumber: Math.min(...DEMO_ORDERS.map(({ number }) => number)),
  });
  const alex = await createEmployeePhone('Alex');
  const employees = [alex, await createEmployeePhone('Sam'), await createEmployeePhone('Kim')];

  for (const demoOrder of DEMO_ORDERS) {
    await replayOrder({ timeline, office, employees, createId }, demoOrder);
  }
  await addDemoReminders(alex, timeline);
  return { office: office.getData(), employee: alex.getData() };
}
