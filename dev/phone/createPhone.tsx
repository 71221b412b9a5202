import { Appearance } from 'react-native';
import { App } from '../../App';
import { createAppStore } from '../../src/store/createAppStore';
import { startApp } from '../../src/store/startup/startApp';
import { chooseFiles, downloadFile } from '../browserFiles';
import { createPageRoot } from '../createPageRoot';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeDeviceLocale } from '../fakes/createFakeDeviceLocale';
import { createFakeFilePicker } from '../fakes/createFakeFilePicker';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { createFakeQrScanner } from '../fakes/createFakeQrScanner';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { CameraPicture } from './CameraPicture';
import { setFontScale } from './fontScale';
import type { PhoneHandle, PhoneOptions } from './PhoneHandle';
import { SystemBars } from './SystemBars';

function createBrowserServices(options: PhoneOptions): FakeServices {
  const services = createFakeServices({
    clock: createFakeClock({ now: options.now }),
    deviceLocale: createFakeDeviceLocale(options.locale),
    keyValueStore: createFakeKeyValueStore(options.storedValues),
    qrScanner: createFakeQrScanner({ Picture: CameraPicture }),
    ...options.services,
  });
  const dialogs = { chooseFiles, receiveFile: downloadFile };
  return { ...services, filePicker: createFakeFilePicker(services.fileStore, dialogs) };
}

export function createPhone(options: PhoneOptions): PhoneHandle {
  const services = createBrowserServices(options);
  const root = createPageRoot();
  let startCount = 0;

  const phone: PhoneHandle = {
    services,
    store: createAppStore(services),
    async startApp() {
      startCount += 1;
      phone.store = createAppStore(services);
      const startup = phone.store.dispatch(startApp());
      root.render(
        <>
          <App key={startCount} store={phone.store} services={services} />
          <SystemBars clock={services.clock} />
        </>,
      );
      await startup;
    },
    returnToForeground: () => document.dispatchEvent(new Event('visibilitychange')),
    setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme),
    setFontScale,
  };
  return phone;
}
