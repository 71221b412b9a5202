import '../../../test/device/mockDeviceLibraries';
import { asyncStorageMock } from '../../../test/device/asyncStorageMock';
import { MAX_KEYS_PER_CALL } from '../KeyValueStore';
import { keyValueStore } from './keyValueStore';

test('writes to the database that installed versions read', async () => {
  await keyValueStore.setMany({ profile: '{}' });

  expect([...asyncStorageMock.databases.keys()]).toEqual(['craftslip']);
});

test('reads stored values, and null for a missing key', async () => {
  await keyValueStore.setMany({ profile: '{}' });

  expect(await keyValueStore.getMany(['profile', 'timer'])).toEqual({ profile: '{}', timer: null });
});

test('lists the keys that were not removed', async () => {
  await keyValueStore.setMany({ profile: '{}', timer: '{}' });

  await keyValueStore.removeMany(['timer']);

  expect(await keyValueStore.getAllKeys()).toEqual(['profile']);
});

test('reads MAX_KEYS_PER_CALL keys in one call', async () => {
  const keys = Array.from({ length: MAX_KEYS_PER_CALL }, (_, index) => `order/${index}`);

  expect(Object.keys(await keyValueStore.getMany(keys))).toEqual(keys);
});

test.each([
  { name: 'getAllKeys', callStore: () => keyValueStore.getAllKeys() },
  { name: 'getMany', callStore: () => keyValueStore.getMany(['profile']) },
  { name: 'setMany', callStore: () => keyValueStore.setMany({ profile: '{}' }) },
  { name: 'removeMany', callStore: () => keyValueStore.removeMany(['profile']) },
])('rejects $name when the database fails', async ({ callStore }) => {
  asyncStorageMock.isFailing = true;

  await expect(callStore()).rejects.toThrow('disk I/O error');
});
