import { EMPTY_APP_DATA } from '../src/domain/appData';
import { createRepository } from '../src/repository/createRepository';
import type { Clock } from '../src/services/Clock';
import type { Services } from '../src/services/Services';
import type { AppData } from '../src/types/appData';
import type { Role } from '../src/types/profile';
import { createDemoData } from './demo/createDemoData';
import { createFakeServices } from './fakes/createFakeServices';
import { unwrap } from '../test/factories/unwrap';

/** Nothing, the demo data of the phone with this role, or the given records. */
export type SeedData = 'fresh' | Role | Partial<AppData>;

/** Stores `seed` through the real repository. */
export async function seedStorage(services: Services, seed: SeedData): Promise<void> {
  if (seed === 'fresh') {
    return;
  }
  const data = typeof seed === 'string' ? (await createDemoData(services.clock))[seed] : seed;
  const repository = createRepository(services);
  unwrap(await repository.load());
  unwrap(await repository.replaceAll({ ...EMPTY_APP_DATA, ...data }));
}

/** Returns the content of a storage that holds `seed`. */
export async function createStoredValues(
  seed: SeedData,
  clock: Clock,
): Promise<Record<string, string>> {
  const services = createFakeServices();
  await seedStorage({ ...services, clock }, seed);
  return Object.fromEntries(services.keyValueStore.values);
}
