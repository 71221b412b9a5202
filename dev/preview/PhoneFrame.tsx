import type { SyntheticEvent } from 'react';
import type { Role } from '../../src/types/profile';
import { LOCALE_SETTINGS } from '../fakes/createFakeDeviceLocale';
import { PHONE_LABELS, type PreviewPhone, type Environment } from './environment';
import type { PreviewSettings } from './previewSettings';

interface PhoneFrameProps {
  role: Role;
  environment: Environment;
  settings: PreviewSettings;
  isSelected: boolean;
  onLoad(phone: PreviewPhone): void;
  onShow(): void;
}

/** An iframe gives each phone its own window size and its own copy of the app's modules. */
export function PhoneFrame({
  role,
  environment,
  settings,
  isSelected,
  onLoad,
  onShow,
}: PhoneFrameProps) {
  const label = PHONE_LABELS[role];

  function handleLoad({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>) {
    if (!contentWindow) {
      return;
    }
    const handle = contentWindow.createPhone({
      locale: LOCALE_SETTINGS[settings.language],
      services: {
        clock: environment.clock,
        keyValueStore: environment.storages[role],
        logger: { errors: [], logError: console.error },
      },
    });
    handle.setColorScheme(settings.colorScheme);
    handle.startApp();
    contentWindow.addEventListener('pointerdown', onShow);
    onLoad({ label, handle, screen: contentWindow.document, show: onShow });
  }

  return (
    <section className="phone" data-selected={isSelected}>
      <h2>{label} phone</h2>
      <iframe title={`${label} phone`} src="./phone.html" onLoad={handleLoad} />
    </section>
  );
}
