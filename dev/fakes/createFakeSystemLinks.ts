import type { SystemLinks } from '../../src/services/SystemLinks';
import { createFailureSwitch } from './createFailureSwitch';

export type OpenedLink =
  { app: 'settings' } | { app: 'dialer'; phoneNumber: string } | { app: 'map'; address: string };

export interface FakeSystemLinks extends SystemLinks {
  openedLinks: OpenedLink[];
  setFailing(isFailing: boolean): void;
}

export function createFakeSystemLinks(): FakeSystemLinks {
  const openedLinks: OpenedLink[] = [];
  const failure = createFailureSwitch('opening another app');

  async function openLink(link: OpenedLink): Promise<void> {
    failure.throwIfFailing();
    openedLinks.push(link);
  }

  return {
    openedLinks,
    openAppSettings: () => openLink({ app: 'settings' }),
    openDialer: phoneNumber => openLink({ app: 'dialer', phoneNumber }),
    openMap: address => openLink({ app: 'map', address }),
    setFailing: failure.setFailing,
  };
}
