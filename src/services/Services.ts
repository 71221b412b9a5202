import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { IncomingFiles } from './IncomingFiles';
import type { KeyValueStore } from './KeyValueStore';
import type { Logger } from './Logger';
import type { Mailer } from './Mailer';
import type { NotificationServices } from './notifications';
import type { PdfRenderer } from './PdfRenderer';
import type { QrScanner } from './QrScanner';
import type { SystemLinks } from './SystemLinks';

/** Everything that the app needs from the device. An entry point creates it and passes it in. */
export interface Services extends NotificationServices {
  clock: Clock;
  /** Returns a random UUID in lower case. */
  createId(): string;
  deviceLocale: DeviceLocale;
  filePicker: FilePicker;
  fileStore: FileStore;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  logger: Logger;
  mailer: Mailer;
  pdfRenderer: PdfRenderer;
  qrScanner: QrScanner;
  systemLinks: SystemLinks;
}
