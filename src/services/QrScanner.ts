import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  onStarted(camera: { hasTorch: boolean }): void;
  /** Called on every frame that shows a code. */
  onCodeScanned(text: string): void;
  /** Called when the device has no camera, or the camera fails. */
  onUnavailable(): void;
}

export interface QrScanner {
  getPermission(): CameraPermission;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Fills its parent. Mount it only with a granted permission. */
  CameraView: ComponentType<CameraViewProps>;
}
