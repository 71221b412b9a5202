import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { toEntryFormValues, type EntryFormValues } from '../../src/domain/entries/entryForm';
import { toOrderFormValues } from '../../src/domain/orders/orderForm';
import type { OrderFormValues } from '../../src/domain/orders/orderSchemas';
import type { Settings } from '../../src/domain/profile/profileSchemas';
import { buildOrderPayload, buildTimesFilePayload } from '../../src/domain/transfer/buildPayload';
import { encodeFileText } from '../../src/domain/transfer/encodePayload';
import { parseTransferPayload } from '../../src/domain/transferPayload';
import { createAppStore } from '../../src/store/createAppStore';
import { addEntry, deleteEntry, updateEntry } from '../../src/store/entries/entryThunks';
import { createOrder, markHandedOut, updateOrder } from '../../src/store/orders/orderThunks';
import { createProfile, updateSettings } from '../../src/store/profile/profileThunks';
import { selectOrderById, selectRequiredProfile } from '../../src/store/selectors';
import { startApp } from '../../src/store/startup/startApp';
import type { AppStore } from '../../src/store/storeTypes';
import { importSources, markSent } from '../../src/store/transfer/transferThunks';
import type { TimeEntry } from '../../src/types/timeEntry';
import { buildEntryFormValues, buildOrderFormValues } from './formValues';
import { requireValue, unwrap } from './unwrap';

/** Drives the real store without a screen. A `try…` method returns the refusal; the others throw it. */
export function createPhoneDriver(store: AppStore, services: FakeServices) {
  const { dispatch } = store;
  const getProfile = () => selectRequiredProfile(store.getState());
  const getOrder = (orderId: string) => requireValue(selectOrderById(store.getState(), orderId));
  const getOperationId = (orderId: string, name = 'Tiling') => {
    const { operations } = getOrder(orderId).order;
    return requireValue(operations.find(operation => operation.name === name) ?? operations[0]).id;
  };

  function tryAddEntry(orderId: string, values: Partial<EntryFormValues> = {}) {
    const defaults = {
      operationId: getOperationId(orderId),
      employeeName: getProfile().displayName,
    };
    return dispatch(addEntry(orderId, buildEntryFormValues({ ...defaults, ...values })));
  }

  function tryEditEntry(entry: TimeEntry, values: Partial<EntryFormValues>) {
    const { orderId, id: entryId } = entry;
    const stored = requireValue(getOrder(orderId).entries.find(({ id }) => id === entryId));
    return dispatch(updateEntry({ orderId, entryId }, { ...toEntryFormValues(stored), ...values }));
  }

  async function tryImportText(text: string) {
    const source = { fileName: null, payload: parseTransferPayload(text) };
    const report = await dispatch(importSources([source]));
    return report.ok ? requireValue(report.value.items[0]).result : report;
  }

  return {
    store,
    services,
    dispatch,
    getData: () => store.getState().data,
    getProfile,
    getOrder,
    getOperationId,
    tryAddEntry,
    tryEditEntry,
    tryImportText,
    /** Returns the order's id. */
    createOrder: async (values: Partial<OrderFormValues> = {}) =>
      unwrap(await dispatch(createOrder(buildOrderFormValues(values)))),
    async renameOperation(orderId: string, name: string, nextName: string) {
      const values = toOrderFormValues(getOrder(orderId).order);
      const operations = values.operations.map(operation =>
        operation.name === name ? { ...operation, name: nextName } : operation,
      );
      unwrap(await dispatch(updateOrder(orderId, { ...values, operations })));
    },
    addEntry: async (orderId: string, values: Partial<EntryFormValues> = {}) =>
      unwrap(await tryAddEntry(orderId, values)),
    editEntry: async (entry: TimeEntry, values: Partial<EntryFormValues>) =>
      unwrap(await tryEditEntry(entry, values)),
    deleteEntry: async ({ orderId, id }: TimeEntry) =>
      unwrap(await dispatch(deleteEntry({ orderId, entryId: id }))),
    importText: async (text: string) => unwrap(await tryImportText(text)),
    /** Returns the text of the order file. */
    async handOut(orderId: string) {
      unwrap(await dispatch(markHandedOut(orderId)));
      return unwrap(encodeFileText(buildOrderPayload(getOrder(orderId).order, getProfile())));
    },
    /** Answers "Did you send it?" with Yes, and returns the text of the times file. */
    async sendTimes(orderId: string) {
      const payload = buildTimesFilePayload(getOrder(orderId), getProfile());
      unwrap(await dispatch(markSent([payload])));
      return unwrap(encodeFileText(payload));
    },
  };
}

export type TestPhone = ReturnType<typeof createPhoneDriver>;

/** Starts the app on `services`. Passing those of another phone restarts that phone. */
export async function startPhone(services = createFakeServices()): Promise<TestPhone> {
  const store = createAppStore(services);
  await store.dispatch(startApp());
  return createPhoneDriver(store, services);
}

async function startPhoneWithProfile(
  settings: Pick<Settings, 'role' | 'displayName'> & Partial<Settings>,
  services?: FakeServices,
): Promise<TestPhone> {
  const phone = await startPhone(services);
  unwrap(await phone.dispatch(createProfile(settings)));
  unwrap(await phone.dispatch(updateSettings(settings)));
  return phone;
}

export function startOfficePhone(settings: Partial<Settings> = {}, services?: FakeServices) {
  return startPhoneWithProfile({ role: 'office', displayName: 'Dana', ...settings }, services);
}

export function startEmployeePhone(settings: Partial<Settings> = {}, services?: FakeServices) {
  return startPhoneWithProfile({ role: 'employee', displayName: 'Alex', ...settings }, services);
}

/** An office and an employee who has received its order WO-0001. */
export async function startPhonesWithOrder(employeeSettings: Partial<Settings> = {}) {
  const office = await startOfficePhone();
  const employee = await startEmployeePhone(employeeSettings);
  const orderId = await office.createOrder();
  await employee.importText(await office.handOut(orderId));
  return { office, employee, orderId };
}
