import { common } from './en/common';
import { dataExport } from './en/dataExport';
import { documents } from './en/documents';
import { entryEditor } from './en/entryEditor';
import { errors } from './en/errors';
import { handOut } from './en/handOut';
import { hours } from './en/hours';
import { materials } from './en/materials';
import { notifications } from './en/notifications';
import { orderDetail } from './en/orderDetail';
import { orderEditor } from './en/orderEditor';
import { orders } from './en/orders';
import { pdf } from './en/pdf';
import { privacy } from './en/privacy';
import { reminders } from './en/reminders';
import { report } from './en/report';
import { scan } from './en/scan';
import { sendTimes } from './en/sendTimes';
import { settings } from './en/settings';
import { signature } from './en/signature';
import { startup } from './en/startup';
import { timer } from './en/timer';
import { welcome } from './en/welcome';

export const english = {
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
