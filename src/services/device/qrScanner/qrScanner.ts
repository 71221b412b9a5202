import { type PermissionStatus, VisionCamera } from 'react-native-vision-camera';
import type { CameraPermission, QrScanner } from '../../QrScanner';
import { QrCameraView } from './QrCameraView';

const CAMERA_PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  denied: 'denied',
  'not-determined': 'undetermined',
  restricted: 'denied',
};

export const qrScanner: QrScanner = {
  getPermission: () => CAMERA_PERMISSIONS[VisionCamera.cameraPermissionStatus],
  // After one refusal, Android's status is still `not-determined`, so the answer decides.
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  CameraView: QrCameraView,
};
