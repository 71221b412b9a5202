import type { Services } from '../Services';
import { createClock } from './createClock';
import { createId } from './createId';
import { deviceLocale } from './deviceLocale';
import { createIncomingFiles } from './files/createIncomingFiles';
import { createPdfRenderer } from './files/createPdfRenderer';
import { filePicker } from './files/filePicker';
import { fileStore } from './files/fileStore';
import { keyValueStore } from './keyValueStore';
import { logger } from './logger';
import { mailer } from './mailer';
import { createNotificationServices } from './notifications/createNotificationServices';
import { qrScanner } from './qrScanner/qrScanner';
import { systemLinks } from './systemLinks';

/** Call it once, at start: it subscribes to opened files and to notification events. */
export function createDeviceServices(): Services {
  const clock = createClock();

  return {
    clock,
    createId,
    deviceLocale,
    filePicker,
    fileStore,
    incomingFiles: createIncomingFiles(),
    keyValueStore,
    logger,
    mailer,
    pdfRenderer: createPdfRenderer(),
    qrScanner,
    systemLinks,
    ...createNotificationServices(clock, logger),
  };
}
