import '../device/mockDeviceLibraries';
import { act, render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
// Compiling the app can exceed a test's timeout, so it is loaded before the test starts.
import '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { keyValueStore } from '../../src/services/device/keyValueStore';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { startPhone, type TestPhone } from '../factories/testPhone';
import { flushPromises } from '../flushPromises';

// Jest evaluates index.js once per test file, so each file launches the app once.

async function copyValues(source: KeyValueStore, destination: KeyValueStore): Promise<void> {
  const values = await source.getMany(await source.getAllKeys());
  await destination.setMany(values as Record<string, string>);
}

/** Copies the stored values of `phone` to the device storage, and sets the device to its time. */
export async function installPhoneData({ services }: TestPhone): Promise<void> {
  await copyValues(services.keyValueStore, keyValueStore);
  jest.spyOn(Date, 'now').mockReturnValue(services.clock.getEpochMs());
}

/** Returns what the next start would load from the device storage. */
export async function readStoredData() {
  const services = createFakeServices();
  await copyValues(keyValueStore, services.keyValueStore);
  return (await startPhone(services)).getData();
}

/** Runs index.js and mounts nothing, as when a notification action wakes the app. */
export async function launchInBackground(): Promise<void> {
  require('../../index');
  await flushPromises();
}

/** Runs index.js, and mounts the component that the native projects ask for. */
export async function launchApp(): Promise<void> {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');

  const [, getComponent] =
    registerComponent.mock.calls.find(([name]) => name === 'Craftslip') ?? [];
  if (!getComponent) {
    throw new Error('index.js did not register the component Craftslip');
  }
  const Root = getComponent();
  render(<Root />);
  await act(flushPromises);
}
