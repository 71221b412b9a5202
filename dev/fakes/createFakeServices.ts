import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeDeviceLocale, type FakeDeviceLocale } from './createFakeDeviceLocale';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeFileStore, type FakeFileStore } from './createFakeFileStore';
import { createFakeIncomingFiles, type FakeIncomingFiles } from './createFakeIncomingFiles';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLogger, type FakeLogger } from './createFakeLogger';
import { createFakeMailer, type FakeMailer } from './createFakeMailer';
import { createFakePdfRenderer, type FakePdfRenderer } from './createFakePdfRenderer';
import { createFakeQrScanner, type FakeQrScanner } from './createFakeQrScanner';
import { createFakeSystemLinks, type FakeSystemLinks } from './createFakeSystemLinks';
import {
  createFakeNotificationServices,
  type FakeNotificationServices,
} from './notifications/createFakeNotificationServices';

/** `Services`, with the methods that control and inspect each fake. */
export interface FakeServices extends FakeNotificationServices {
  clock: FakeClock;
  createId(): string;
  deviceLocale: FakeDeviceLocale;
  filePicker: FakeFilePicker;
  fileStore: FakeFileStore;
  incomingFiles: FakeIncomingFiles;
  keyValueStore: FakeKeyValueStore;
  logger: FakeLogger;
  mailer: FakeMailer;
  pdfRenderer: FakePdfRenderer;
  qrScanner: FakeQrScanner;
  systemLinks: FakeSystemLinks;
}

/** Creates the services of one phone. It does not load React Native. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const clock = overrides.clock ?? createFakeClock();
  const fileStore = overrides.fileStore ?? createFakeFileStore(clock);

  return {
    clock,
    createId: () => crypto.randomUUID(),
    deviceLocale: createFakeDeviceLocale(),
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    incomingFiles: createFakeIncomingFiles(fileStore),
    keyValueStore: createFakeKeyValueStore(),
    logger: createFakeLogger(),
    mailer: createFakeMailer(fileStore),
    pdfRenderer: createFakePdfRenderer(fileStore),
    qrScanner: createFakeQrScanner(),
    systemLinks: createFakeSystemLinks(),
    ...createFakeNotificationServices(clock),
    ...overrides,
  };
}
