import { generateData } from '../../benchmark/data/generateData';
import { toLocalDate } from '../../src/domain/time/timestamps';
import type { Role } from '../../src/types/profile';
import type { FakeClock } from '../fakes/createFakeClock';
import type { PhoneHandle } from '../phone/PhoneHandle';
import { createStoredValues } from '../seedStorage';
import { createTickingClock } from './createTickingClock';
import { openPersistentStorage, type PersistentStorage } from './openPersistentStorage';

/** Each phone is named after the role that the demo data gives it. */
export const PHONE_ROLES = ['office', 'employee'] as const satisfies Role[];
export const PHONE_LABELS: Record<Role, string> = { office: 'Office', employee: 'Employee' };

/** What outlasts the phones' pages. */
export interface World {
  clock: FakeClock;
  storages: Record<Role, PersistentStorage>;
}

export interface PreviewPhone {
  label: string;
  handle: PhoneHandle;
  screen: Document;
  /** Selects this phone and, in a narrow window, closes the panel that covers it. */
  show(): void;
}

export async function openWorld(): Promise<World> {
  return {
    clock: createTickingClock(),
    storages: {
      office: await openPersistentStorage('office-phone'),
      employee: await openPersistentStorage('employee-phone'),
    },
  };
}

export async function installDemoData(world: World): Promise<void> {
  for (const role of PHONE_ROLES) {
    await world.storages[role].replaceValues(await createStoredValues(role, world.clock));
  }
}

/** The benchmark's data. The two phones share no orders. */
export async function installFiveYearsOfData(world: World): Promise<void> {
  const today = toLocalDate(world.clock.getEpochMs(), world.clock);
  for (const [index, role] of PHONE_ROLES.entries()) {
    const data = generateData({ seed: index + 1, entryCount: 50_000, today, role });
    await world.storages[role].replaceValues(await createStoredValues(data, world.clock));
  }
}

export async function eraseData(world: World): Promise<void> {
  await Promise.all(PHONE_ROLES.map(role => world.storages[role].replaceValues({})));
}
