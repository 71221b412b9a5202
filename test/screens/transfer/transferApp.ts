import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import type { SourceFile } from '../../../dev/fakes/createFakeFileStore';
import type { TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { advanceTimers, restartApp } from '../../renderApp';

/** Renders the app on the storage of `phone`, and adds the steps that the transfer tests share. */
export async function openApp(phone: Pick<TestPhone, 'services'>) {
  const app = await restartApp(phone);
  const { services } = app;

  async function runEvent(event: () => void) {
    await act(async () => event());
    await advanceTimers();
  }

  async function openOrderAction(action: string) {
    await pressControl(/Bathroom renovation.*Miller family/);
    await pressControl(action);
  }

  return {
    ...app,
    openHandOut: () => openOrderAction('Hand out'),
    openSendTimes: () => openOrderAction('Send times'),
    openScan: () => pressControl('Scan'),
    showCode: (text: string) => runEvent(() => services.qrScanner.showCode(text)),
    openAttachment: (file: SourceFile) => runEvent(() => services.incomingFiles.openFile(file)),
    async chooseFiles(...files: SourceFile[]) {
      services.filePicker.queueFiles(...files);
      await pressControl('Choose file');
    },
  };
}

export type TransferApp = Awaited<ReturnType<typeof openApp>>;

export async function openAppAtScan(phone: Pick<TestPhone, 'services'>): Promise<TransferApp> {
  const app = await openApp(phone);
  await app.openScan();
  return app;
}

export function toFile(text: string, name = 'attachment.whorder'): SourceFile {
  return { name, text };
}

/** Jest draws no pixels, so this reads what the QR library was given to encode. */
export function getShownCodeText(): string {
  return screen.UNSAFE_getByType(QRCode).props.value;
}
