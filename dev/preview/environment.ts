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
export interface Environment {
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

export async function openEnvironment(): Promise<Environment> {
  return {
    clock: createTickingClock(),
    storages: {
      office: await openPersistentStorage('office-phone'),
      employee: await openPersistentStorage('employee-phone'),
    },
  };
}

export async function installDemoData(environment: Environment): Promise<void> {
  for (const role of PHONE_ROLES) {
    await environment.storages[role].replaceValues(
      await createStoredValues(role, environment.clock),
    );
  }
}

/** The benchmark's data. The two phones share no orders. */
export async function installFiveYearsOfData(environment: Environment): Promise<void> {
  const today = toLocalDate(environment.clock.getEpochMs(), environment.clock);
  for (const [index, role] of PHONE_ROLES.entries()) {
    const data = generateData({ seed: index + 1, entryCount: 50_000, today, role });
    await environment.storages[role].replaceValues(
      await createStoredValues(data, environment.clock),
    );
  }
}

export async function eraseData(environment: Environment): Promise<void> {
  await Promise.all(PHONE_ROLES.map(role => environment.storages[role].replaceValues({})));
}
