import { requireProfile } from '../../src/domain/plan';
import { getOrder } from '../../src/domain/orders/orderAggregate';
import type { Settings } from '../../src/domain/profile/profileSchemas';
import { parseTransferPayload } from '../../src/domain/transferPayload';
import type { Services } from '../../src/services/Services';
import { createAppStore } from '../../src/store/createAppStore';
import { createProfile, updateSettings } from '../../src/store/profile/profileThunks';
import { startApp } from '../../src/store/startup/startApp';
import type { AppThunk } from '../../src/store/storeTypes';
import { importSources } from '../../src/store/transfer/transferThunks';
import type { Result } from '../../src/types/result';
import type { TransferPayload } from '../../src/types/transfer';
import { createFakeServices } from '../fakes/createFakeServices';
import { unwrap } from '../../test/factories/unwrap';

export type DemoSettings = Pick<Settings, 'role' | 'displayName'> & Partial<Settings>;

/** The real store without a user interface. Each method throws when the app refuses. */
export async function createDemoPhone(
  sharedServices: Pick<Services, 'clock' | 'createId'>,
  settings: DemoSettings,
) {
  const store = createAppStore({ ...createFakeServices(), ...sharedServices });
  const getData = () => store.getState().data;

  async function runAction<Value>(thunk: AppThunk<Promise<Result<Value>>>): Promise<Value> {
    return unwrap(await store.dispatch(thunk));
  }

  async function importPayload(payload: TransferPayload): Promise<void> {
    const source = { fileName: null, payload: parseTransferPayload(JSON.stringify(payload)) };
    const { items } = await runAction(importSources([source]));
    items.forEach(({ result }) => unwrap(result));
  }

  await store.dispatch(startApp());
  await runAction(createProfile(settings));
  await runAction(updateSettings(settings));

  return {
    runAction,
    importPayload,
    getData,
    getProfile: () => requireProfile(getData()),
    getOrder: (orderId: string) => unwrap(getOrder(getData(), orderId)),
  };
}

export type DemoPhone = Awaited<ReturnType<typeof createDemoPhone>>;
