import { createRandom } from '../../../benchmark/data/random';
import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { AppData } from '../../../src/types/appData';
import { startPhone, type TestPhone } from '../../factories/testPhone';

export type Fault = 'failure' | 'killBeforeCall' | 'killAfterCall';

/** `restart` starts the app again on the same storage, which makes the start itself an action. */
export type Action = (phone: TestPhone, restart: () => Promise<TestPhone>) => Promise<unknown>;

export interface Trial {
  /** The number of storage calls that the action made. */
  callCount: number;
  /** The state of the running app after the action. */
  shownData: AppData;
  /** The state of an app that starts on the storage which the action left. */
  storedData: AppData;
  /** Runs the action again, without a fault, and returns the stored data. */
  retry(): Promise<AppData>;
}

export async function loadStoredData(values: ReadonlyMap<string, string>): Promise<AppData> {
  const keyValueStore = createFakeKeyValueStore(values);
  return (await startPhone(createFakeServices({ keyValueStore }))).getData();
}

/** Runs `action` on a copy of `source`. A killed app is one whose storage call never returns. */
export async function runTrial(
  source: TestPhone,
  action: Action,
  injection?: { fault: Fault; callIndex: number },
): Promise<Trial> {
  const storage = createFakeKeyValueStore(source.services.keyValueStore.values);
  let random = createRandom(2);
  const services = createFakeServices({
    clock: source.services.clock,
    keyValueStore: { ...storage },
    createId: () => random.createId(),
  });
  const phone = await startPhone(services);
  // The start has removed obsolete keys, which an action that restarts has to find again.
  source.services.keyValueStore.values.forEach((value, key) => storage.values.set(key, value));

  let callCount = 0;
  const kill = new Promise<void>(reportKill => {
    function intercept<Args extends unknown[], Value>(call: (...args: Args) => Promise<Value>) {
      return async (...args: Args): Promise<Value> => {
        callCount += 1;
        if (callCount - 1 !== injection?.callIndex) {
          return call(...args);
        }
        if (injection.fault === 'failure') {
          throw new Error(`Injected failure at callIndex ${injection.callIndex}`);
        }
        if (injection.fault === 'killAfterCall') {
          await call(...args);
        }
        reportKill();
        return new Promise(() => {});
      };
    }
    services.keyValueStore.getAllKeys = intercept(storage.getAllKeys);
    services.keyValueStore.getMany = intercept(storage.getMany);
    services.keyValueStore.setMany = intercept(storage.setMany);
    services.keyValueStore.removeMany = intercept(storage.removeMany);
  });

  function runAction() {
    random = createRandom(2);
    return action(phone, () => startPhone(services));
  }

  await Promise.race([runAction(), kill]);
  return {
    callCount,
    shownData: phone.getData(),
    storedData: await loadStoredData(storage.values),
    retry: () => runAction().then(() => loadStoredData(storage.values)),
  };
}
