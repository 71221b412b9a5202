import '../../../../test/device/mockDeviceLibraries';
import { act, render, screen } from '@testing-library/react-native';
import { captureConsoleErrors } from '../../../../test/device/captureConsoleErrors';
import { visionCameraMock } from '../../../../test/device/visionCameraMock';
import type { CameraViewProps } from '../../QrScanner';
import { qrScanner } from './qrScanner';

describe('permission', () => {
  test.each([
    { status: 'authorized', expected: 'granted' },
    { status: 'denied', expected: 'denied' },
    { status: 'restricted', expected: 'denied' },
    { status: 'not-determined', expected: 'undetermined' },
  ] as const)('is $expected when the status is $status', ({ status, expected }) => {
    visionCameraMock.permissionStatus = status;

    expect(qrScanner.getPermission()).toBe(expected);
  });

  test.each([
    { isRequestGranted: true, expected: 'granted' },
    { isRequestGranted: false, expected: 'denied' },
  ])('resolves with $expected when the user answers so', async ({ isRequestGranted, expected }) => {
    visionCameraMock.isRequestGranted = isRequestGranted;

    expect(await qrScanner.requestPermission()).toBe(expected);
  });
});

describe('CameraView', () => {
  const consoleError = captureConsoleErrors();

  async function renderCamera(overrides?: Partial<CameraViewProps>) {
    visionCameraMock.permissionStatus = 'authorized';
    const props = {
      isActive: true,
      isTorchOn: false,
      onStarted: jest.fn(),
      onCodeScanned: jest.fn(),
      onUnavailable: jest.fn(),
      ...overrides,
    };
    render(<qrScanner.CameraView {...props} />);
    await act(async () => {});
    return props;
  }

  test.each([true, false])('reports hasTorch %s when the camera starts', async hasTorch => {
    visionCameraMock.device = { hasTorch };

    const { onStarted } = await renderCamera();

    expect(onStarted).toHaveBeenCalledWith({ hasTorch });
  });

  test('reports the text of the first readable code in a frame', async () => {
    const onCodeScanned = jest.fn();
    await renderCamera({ onCodeScanned });

    visionCameraMock.showCodes(undefined, 'first', 'second');

    expect(onCodeScanned.mock.calls).toEqual([['first']]);
  });

  test('reports nothing when a code has no text', async () => {
    const { onCodeScanned } = await renderCamera();

    visionCameraMock.showCodes(undefined);

    expect(onCodeScanned).not.toHaveBeenCalled();
  });

  test('stops the camera when isActive becomes false', async () => {
    const props = await renderCamera();

    screen.rerender(<qrScanner.CameraView {...props} isActive={false} />);

    expect(visionCameraMock.isRunning).toBe(false);
  });

  test('keeps its output when it renders again', async () => {
    const props = await renderCamera();

    screen.rerender(<qrScanner.CameraView {...props} onCodeScanned={jest.fn()} />);

    expect(visionCameraMock.createdOutputCount).toBe(1);
  });

  test('turns the torch on once the camera has started', async () => {
    await renderCamera({ isTorchOn: true });

    expect(visionCameraMock.torchMode).toBe('on');
    expect(consoleError).not.toHaveBeenCalled();
  });

  test('turns the torch on again when the camera restarts', async () => {
    const props = await renderCamera({ isTorchOn: true });

    screen.rerender(<qrScanner.CameraView {...props} isActive={false} />);
    screen.rerender(<qrScanner.CameraView {...props} />);

    expect(visionCameraMock.torchMode).toBe('on');
  });

  test('does not set a torch that the camera lacks', async () => {
    visionCameraMock.device = { hasTorch: false };

    await renderCamera({ isTorchOn: true });

    expect(consoleError).not.toHaveBeenCalled();
  });

  test('stays available when only the torch fails', async () => {
    visionCameraMock.isTorchFailing = true;

    const { onUnavailable } = await renderCamera({ isTorchOn: true });

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test.each([
    { condition: 'there is no back camera', state: { device: undefined } },
    { condition: 'the session fails', state: { isSessionFailing: true } },
  ])('calls onUnavailable once when $condition', async ({ state }) => {
    Object.assign(visionCameraMock, state);

    const { onUnavailable } = await renderCamera();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
