import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { Platform } from 'react-native';
import type { PermissionStatus, TorchMode } from 'react-native-vision-camera';

type ScanCallback<Code> = (codes: Code[]) => void;
type CodeValue = string | undefined;

interface CameraProps {
  ref: Ref<unknown>;
  isActive: boolean;
  outputs: unknown[];
  onStarted(): void;
  onStopped(): void;
  onError(error: Error): void;
}

const createState = () => ({
  permissionStatus: 'not-determined' as PermissionStatus,
  isRequestGranted: true,
  device: { hasTorch: true } as { hasTorch: boolean } | undefined,
  isSessionFailing: false,
  isTorchFailing: false,
  isRunning: false,
  torchMode: 'off' as TorchMode,
  createdOutputCount: 0,
  reportFrame: null as ScanCallback<CodeValue> | null,
});

export const visionCameraMock = {
  ...createState(),
  reset: (): unknown => Object.assign(visionCameraMock, createState()),

  /** Delivers one frame. A code that cannot be decoded as text has no value. */
  showCodes(...values: CodeValue[]): void {
    if (visionCameraMock.isRunning) {
      visionCameraMock.reportFrame?.(values);
    }
  },
};

/** Like the libraries, creates a new output whenever the `types` array is another one. */
function useOutput(platform: string, types: string[], reportFrame: ScanCallback<CodeValue>) {
  if (Platform.OS !== platform) {
    throw new Error(`this output is available only on ${platform}`);
  }
  visionCameraMock.reportFrame = reportFrame;
  return useMemo(() => ({ types, index: visionCameraMock.createdOutputCount++ }), [types]);
}

async function setTorchMode(torchMode: TorchMode): Promise<void> {
  const { isRunning, isTorchFailing, device } = visionCameraMock;
  if (!isRunning || isTorchFailing || !device?.hasTorch) {
    throw new Error(`cannot set torchMode ${torchMode}`);
  }
  visionCameraMock.torchMode = torchMode;
}

function Camera({ ref, isActive, onStarted, onStopped, onError }: CameraProps) {
  useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));

  const startSession = useEffectEvent(() => {
    if (visionCameraMock.isSessionFailing || visionCameraMock.permissionStatus !== 'authorized') {
      onError(new Error('cannot start the camera session'));
      return undefined;
    }
    visionCameraMock.isRunning = true;
    onStarted();
    return () => {
      Object.assign(visionCameraMock, { isRunning: false, torchMode: 'off' });
      onStopped();
    };
  });
  useEffect(() => (isActive ? startSession() : undefined), [isActive]);

  return null;
}

/** Replaces `react-native-vision-camera`. */
export const visionCameraModule = {
  Camera,
  VisionCamera: {
    get cameraPermissionStatus() {
      return visionCameraMock.permissionStatus;
    },

    async requestCameraPermission() {
      if (visionCameraMock.permissionStatus === 'not-determined') {
        // Android may ask again after one refusal.
        const refusedStatus = Platform.OS === 'ios' ? 'denied' : 'not-determined';
        visionCameraMock.permissionStatus = visionCameraMock.isRequestGranted
          ? 'authorized'
          : refusedStatus;
      }
      return visionCameraMock.permissionStatus === 'authorized';
    },
  },
  getDefaultCameraDevice: async () => visionCameraMock.device,
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: (options: {
    types: string[];
    onObjectsScanned: ScanCallback<{ value: CodeValue }>;
  }) =>
    useOutput('ios', options.types, values =>
      options.onObjectsScanned(values.map(value => ({ value }))),
    ),
};

/** Replaces `react-native-vision-camera-barcode-scanner`. */
export const barcodeScannerModule = {
  useBarcodeScannerOutput: (options: {
    barcodeFormats: string[];
    onBarcodeScanned: ScanCallback<{ rawValue: CodeValue }>;
  }) =>
    useOutput('android', options.barcodeFormats, values =>
      options.onBarcodeScanned(values.map(rawValue => ({ rawValue }))),
    ),
};
