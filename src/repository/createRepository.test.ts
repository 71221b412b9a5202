import { startOfficePhone, startPhone, type TestPhone } from '../../test/factories/testPhone';
import { EMPTY_APP_DATA } from '../domain/appData';
import { deleteOrder } from '../store/orders/orderThunks';
import { createProfile } from '../store/profile/profileThunks';
import { selectStartupStatus } from '../store/selectors';
import { replaceAllData } from '../store/writePath';

async function startWithTwoMonths() {
  const office = await startOfficePhone();
  const orderId = await office.createOrder();
  const entry = await office.addEntry(orderId, { date: '2027-01-12' });
  await office.addEntry(orderId, { date: '2026-12-14' });
  return { office, orderId, entry, storage: office.services.keyValueStore };
}

async function restart({ services }: TestPhone) {
  return (await startPhone(services)).getData();
}

test('loads exactly what was saved', async () => {
  const { office } = await startWithTwoMonths();
  expect(await restart(office)).toEqual(office.getData());
});

test('writes only the month of a saved entry and the order', async () => {
  const { office, orderId, storage } = await startWithTwoMonths();
  const setMany = jest.spyOn(storage, 'setMany');
  await office.addEntry(orderId, { date: '2027-01-11' });
  expect(setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([
    [`0/order/${orderId}`, `0/entries/${orderId}/2027-01`, 'metadata'],
  ]);
});

test('loads an entry once after it was moved to another month', async () => {
  const { office, entry } = await startWithTwoMonths();
  await office.editEntry(entry, { date: '2026-11-02' });
  expect((await restart(office)).orders[0]?.entries).toHaveLength(2);
});

test('removes the keys of a deleted order at the next start', async () => {
  const { office, orderId, storage } = await startWithTwoMonths();
  await office.dispatch(deleteOrder(orderId));
  await restart(office);
  expect([...storage.values.keys()].filter(key => key.includes(orderId))).toEqual([]);
});

test('keeps no record when all data is replaced with nothing', async () => {
  const { office, storage } = await startWithTwoMonths();
  await office.dispatch(replaceAllData(() => EMPTY_APP_DATA));
  await restart(office);
  expect([...storage.values.keys()]).toEqual(['metadata', '1/reminders']);
});

describe('when a write fails', () => {
  test('returns writeFailed', async () => {
    const { office, orderId, storage } = await startWithTwoMonths();
    storage.failNextWrite();
    expect(await office.dispatch(deleteOrder(orderId))).toHaveProperty('error.code', 'writeFailed');
  });

  test('leaves the state as it was', async () => {
    const { office, orderId, storage } = await startWithTwoMonths();
    const dataBefore = office.getData();
    storage.failNextWrite();
    await office.dispatch(deleteOrder(orderId));
    expect(office.getData()).toBe(dataBefore);
  });
});

describe.each([
  { metadata: '{"schemaVersion":2}', expectedStatus: 'storageFromNewerVersion' },
  { metadata: '{"schemaVersion":1,"activePrefix":8}', expectedStatus: 'storageUnreadable' },
  { metadata: '{"schemaVer', expectedStatus: 'storageUnreadable' },
])('when the metadata is $metadata', ({ metadata, expectedStatus }) => {
  async function restartWithMetadata() {
    const { office, storage } = await startWithTwoMonths();
    storage.values.set('metadata', metadata);
    const valuesBefore = new Map(storage.values);
    return { restarted: await startPhone(office.services), storage, valuesBefore };
  }

  test(`reports ${expectedStatus}`, async () => {
    const { restarted } = await restartWithMetadata();
    expect(selectStartupStatus(restarted.store.getState())).toBe(expectedStatus);
  });

  test('overwrites nothing', async () => {
    const { restarted, storage, valuesBefore } = await restartWithMetadata();
    await restarted.dispatch(createProfile({ role: 'office', displayName: 'Kim' }));
    expect(storage.values).toEqual(valuesBefore);
  });
});

test('reports storageUnreadable when a read fails', async () => {
  const { office, storage } = await startWithTwoMonths();
  storage.setReadsFailing(true);
  const { store } = await startPhone(office.services);
  expect(selectStartupStatus(store.getState())).toBe('storageUnreadable');
});

describe('when a record is damaged', () => {
  test.each(['[{"id":', '{"foreign":true}', '[null]'])('opens the rest beside %s', async text => {
    const { office, orderId, storage } = await startWithTwoMonths();
    storage.values.set(`0/entries/${orderId}/2027-01`, text);
    expect(await restart(office)).toMatchObject({
      orders: [{ summary: { recordedMinutes: 240 } }],
      damagedRecords: [{ key: `entries/${orderId}/2027-01`, text }],
    });
  });

  test('keeps its text when its key is written again', async () => {
    const { office, orderId, storage } = await startWithTwoMonths();
    storage.values.set(`0/entries/${orderId}/2027-01`, '[{"id":');
    await (await startPhone(office.services)).addEntry(orderId);
    expect((await restart(office)).damagedRecords).toEqual([
      { key: `entries/${orderId}/2027-01`, text: '[{"id":' },
    ]);
  });

  test('keeps counting the entries of a damaged order', async () => {
    const { office, orderId, storage } = await startWithTwoMonths();
    storage.values.set(`0/order/${orderId}`, '{"id');
    expect((await restart(office)).orders).toMatchObject([{ summary: { recordedMinutes: 480 } }]);
  });
});
