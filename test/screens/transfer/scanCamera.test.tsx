import { screen } from '@testing-library/react-native';
import type { FakeCamera } from '../../../dev/fakes/createFakeQrScanner';
import { readSample } from '../../factories/samples';
import { startEmployeePhone } from '../../factories/testPhone';
import { setAppState } from '../../setAppState';
import { pressControl } from '../../pressControl';
import { openAppAtScan } from './transferApp';

const WIFI_CODE = 'WIFI:T:WPA;S:Workshop;P:example;;';

async function openScan(camera: Partial<FakeCamera> = {}) {
  const phone = await startEmployeePhone();
  phone.services.qrScanner.configureCamera(camera);
  return { ...(await openAppAtScan(phone)), scanner: phone.services.qrScanner };
}

describe('permission', () => {
  test('starts the camera after one granted request', async () => {
    const { scanner } = await openScan();

    expect([scanner.getPermissionRequestCount(), scanner.isCameraActive()]).toEqual([1, true]);
  });

  test('explains the camera while the system prompt is open', async () => {
    const phone = await startEmployeePhone();
    phone.services.qrScanner.requestPermission = () => new Promise(() => {});

    await openAppAtScan(phone);

    expect(screen.getByRole('heading', { name: 'Allow the camera' })).toBeOnTheScreen();
  });

  test('does not ask again in the foreground when a refusal still reads undetermined', async () => {
    const { scanner } = await openScan({ promptAnswer: 'denied' });
    scanner.configureCamera({ permission: 'undetermined' });

    await setAppState('active');

    expect(scanner.getPermissionRequestCount()).toBe(1);
  });

  test('opens the system settings from the denied state', async () => {
    const app = await openScan({ permission: 'denied' });

    await pressControl('Open Settings');

    expect(app.services.systemLinks.openedLinks).toHaveLength(1);
  });

  test('starts the camera when the user returns from granting the permission', async () => {
    const { scanner } = await openScan({ permission: 'denied' });
    scanner.configureCamera({ permission: 'granted' });

    await setAppState('active');

    expect(scanner.isCameraActive()).toBe(true);
  });
});

describe('camera', () => {
  test('says so when the phone has none', async () => {
    await openScan({ isAvailable: false });

    expect(screen.getByRole('heading', { name: 'No camera available' })).toBeOnTheScreen();
  });

  test('starts on Retry once it is available', async () => {
    const app = await openScan({ isAvailable: false });
    app.scanner.configureCamera({ isAvailable: true });

    await pressControl('Retry');

    expect(app.scanner.isCameraActive()).toBe(true);
  });

  test('is off while the app is in the background', async () => {
    const { scanner } = await openScan();

    await setAppState('background');

    expect(scanner.isCameraActive()).toBe(false);
  });

  test('is off while a sheet is open', async () => {
    const app = await openScan();

    await app.showCode(readSample('order'));

    expect(app.scanner.isCameraActive()).toBe(false);
  });

  test('is off while another screen is in front', async () => {
    const app = await openScan();

    await app.openAttachment({ name: 'order.whorder', text: readSample('order') });
    await pressControl('Import');

    expect(app.scanner.isCameraActive()).toBe(false);
  });

  test('turns the torch on from the header', async () => {
    const app = await openScan();

    await pressControl('Turn torch on');

    expect(app.scanner.isTorchOn()).toBe(true);
  });

  test('offers no torch when it has none', async () => {
    await openScan({ hasTorch: false });

    expect(screen.queryByRole('button', { name: 'Turn torch on' })).toBeNull();
  });
});

describe('a code that stays in view', () => {
  test('is refused when it is no work order', async () => {
    const app = await openScan();

    await app.showCode(WIFI_CODE);

    expect(screen.getByText('This file is not a work order')).toBeOnTheScreen();
  });

  test('is refused only once', async () => {
    const app = await openScan();
    await app.showCode(WIFI_CODE);

    await pressControl('OK');

    expect(screen.queryByText('This file is not a work order')).toBeNull();
  });

  test('does not reopen its preview after Cancel', async () => {
    const app = await openScan();
    await app.showCode(readSample('order'));

    await pressControl('Cancel');

    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  test('reopens its preview after Scan again', async () => {
    const app = await openScan();
    await app.showCode(readSample('order'));
    await pressControl('Cancel');

    await pressControl('Scan again');
    await app.showCode(readSample('order'));

    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  });
});
