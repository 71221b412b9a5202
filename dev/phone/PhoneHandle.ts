import type { LocaleSettings } from '../../src/services/DeviceLocale';
import type { AppStore } from '../../src/store/storeTypes';
import type { FakeServices } from '../fakes/createFakeServices';

export type ColorScheme = 'light' | 'dark';

export interface PhoneOptions {
  locale: LocaleSettings;
  /** Where the clock stands, unless `services` has a clock. */
  now?: string;
  /** What the storage holds, unless `services` has a storage. */
  storedValues?: Record<string, string>;
  services?: Partial<FakeServices>;
}

/** Controls the phone in `phone.html`, from the preview or from a browser test. */
export interface PhoneHandle {
  services: FakeServices;
  /** The store of the running app. `startApp` replaces it. */
  store: AppStore;
  /** Ends the app if it runs, and starts it. Resolves when the stored data has been read. */
  startApp(): Promise<void>;
  /** Does what switching back to the app does: it reads the clock and its permissions again. */
  returnToForeground(): void;
  setColorScheme(colorScheme: ColorScheme): void;
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    /** Defined by `phone.html`. The app does not run until `startApp` is called. */
    createPhone(options: PhoneOptions): PhoneHandle;
  }
}
