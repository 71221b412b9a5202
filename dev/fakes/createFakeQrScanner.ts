import { createElement, useEffect, useEffectEvent, type ComponentType } from 'react';
import type { CameraPermission, CameraViewProps, QrScanner } from '../../src/services/QrScanner';
import { createEmitter } from './createEmitter';

/** A real camera sees a code on many frames before the app can react to the first. */
const REPEATED_FRAME_COUNT = 3;

export interface FakeCamera {
  permission: CameraPermission;
  /** What the user answers while `permission` is `undetermined`. */
  promptAnswer: 'granted' | 'denied';
  isAvailable: boolean;
  hasTorch: boolean;
}

export interface FakeQrScannerOptions extends Partial<FakeCamera> {
  /** Draws what the camera sees. Without it, `CameraView` renders nothing. */
  Picture?: ComponentType<{ isTorchOn: boolean }>;
}

export interface FakeQrScanner extends QrScanner {
  configureCamera(changes: Partial<FakeCamera>): void;
  /** Holds a code in front of the camera until `hideCode`. It is reported on several frames. */
  showCode(text: string): void;
  hideCode(): void;
  /** Reports the code in view once more. */
  captureFrame(): void;
  isCameraActive(): boolean;
  isTorchOn(): boolean;
  getPermissionRequestCount(): number;
}

export function createFakeQrScanner({
  Picture,
  ...cameraOptions
}: FakeQrScannerOptions = {}): FakeQrScanner {
  const camera: FakeCamera = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isAvailable: true,
    hasTorch: true,
    ...cameraOptions,
  };
  const frames = createEmitter<string>();
  let codeInView: string | null = null;
  let isTorchRequested = false;
  let permissionRequestCount = 0;

  function captureFrame(): void {
    if (codeInView !== null) {
      frames.emit(codeInView);
    }
  }

  function captureFrames(): void {
    for (let frameIndex = 0; frameIndex < REPEATED_FRAME_COUNT; frameIndex += 1) {
      captureFrame();
    }
  }

  function CameraView({ isActive, isTorchOn, ...handlers }: CameraViewProps) {
    const reportStarted = useEffectEvent(handlers.onStarted);
    const reportCode = useEffectEvent(handlers.onCodeScanned);
    const reportUnavailable = useEffectEvent(handlers.onUnavailable);

    useEffect(() => {
      if (!camera.isAvailable || camera.permission !== 'granted') {
        reportUnavailable();
        return undefined;
      }
      if (!isActive) {
        return undefined;
      }
      const unsubscribe = frames.subscribe(text => reportCode(text));
      reportStarted({ hasTorch: camera.hasTorch });
      captureFrames();
      return unsubscribe;
    }, [isActive]);

    useEffect(() => {
      isTorchRequested = isTorchOn;
    }, [isTorchOn]);

    return Picture ? createElement(Picture, { isTorchOn }) : null;
  }

  return {
    CameraView,
    getPermission: () => camera.permission,
    async requestPermission() {
      permissionRequestCount += 1;
      if (camera.permission === 'undetermined') {
        camera.permission = camera.promptAnswer;
      }
      return camera.permission;
    },
    configureCamera(changes) {
      Object.assign(camera, changes);
    },
    showCode(text) {
      codeInView = text;
      captureFrames();
    },
    hideCode() {
      codeInView = null;
    },
    captureFrame,
    isCameraActive: frames.hasListeners,
    isTorchOn: () => frames.hasListeners() && camera.hasTorch && isTorchRequested,
    getPermissionRequestCount: () => permissionRequestCount,
  };
}
