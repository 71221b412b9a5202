import { common } from './de/common';
import { dataExport } from './de/dataExport';
import { documents } from './de/documents';
import { entryEditor } from './de/entryEditor';
import { errors } from './de/errors';
import { handOut } from './de/handOut';
import { hours } from './de/hours';
import { materials } from './de/materials';
import { notifications } from './de/notifications';
import { orderDetail } from './de/orderDetail';
import { orderEditor } from './de/orderEditor';
import { orders } from './de/orders';
import { pdf } from './de/pdf';
import { privacy } from './de/privacy';
import { reminders } from './de/reminders';
import { report } from './de/report';
import { scan } from './de/scan';
import { sendTimes } from './de/sendTimes';
import { settings } from './de/settings';
import { signature } from './de/signature';
import { startup } from './de/startup';
import { timer } from './de/timer';
import { welcome } from './de/welcome';
import type { english } from './english';

export const german: Record<keyof typeof english, object> = {
  common,
  dataExport,
  documents,
  entryEditor,
  errors,
  handOut,
  hours,
  materials,
  notifications,
  orderDetail,
  orderEditor,
  orders,
  pdf,
  privacy,
  reminders,
  report,
  scan,
  sendTimes,
  settings,
  signature,
  startup,
  timer,
  welcome,
};
