import { isScannedCode, type ScannedObjectType, useObjectOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../QrScanner';
import { BackCamera } from './BackCamera';

/** A new array would create a new output and restart the camera. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function QrCameraView({ onCodeScanned, ...cameraProps }: CameraViewProps) {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.filter(isScannedCode).find(code => code.value)?.value;
      if (text) {
        onCodeScanned(text);
      }
    },
  });

  return <BackCamera output={output} {...cameraProps} />;
}
