import { type EmitterSubscription, Linking } from 'react-native';

const createState = () => ({
  initialUrl: null as string | null,
  hasHandlerApp: true,
  openedUrls: [] as string[],
  listeners: [] as ((event: { url: string }) => void)[],
});

async function openUrl(url: string): Promise<void> {
  if (!linkingMock.hasHandlerApp || /[^\x21-\x7e]/.test(url)) {
    throw new Error(`Unable to open URL: ${url}`);
  }
  linkingMock.openedUrls.push(url);
}

/** Gives behaviour to the empty `Linking` functions of React Native's Jest preset. */
export const linkingMock = {
  ...createState(),

  reset(): void {
    Object.assign(linkingMock, createState());
    jest.mocked(Linking.getInitialURL).mockImplementation(async () => linkingMock.initialUrl);
    jest.mocked(Linking.openURL).mockImplementation(openUrl);
    jest.mocked(Linking.openSettings).mockImplementation(() => openUrl('app-settings:'));
    jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
      linkingMock.listeners.push(listener);
      return { remove: jest.fn() } as unknown as EmitterSubscription;
    });
  },

  /** Opens `url` with the running app. As on a phone, the event is lost without a listener. */
  receiveUrl(url: string): void {
    linkingMock.listeners.forEach(listener => listener({ url }));
  },
};
