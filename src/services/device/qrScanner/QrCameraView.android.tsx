import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { CameraViewProps } from '../../QrScanner';
import { logger } from '../logger';
import { BackCamera } from './BackCamera';

/** A new array would create a new output and restart the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrCameraView({ onCodeScanned, ...cameraProps }: CameraViewProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // A code of 2,000 characters is too dense for the preview's resolution.
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      const text = barcodes.find(barcode => barcode.rawValue)?.rawValue;
      if (text) {
        onCodeScanned(text);
      }
    },
    onError: error => logger.logError('Scanning a camera frame failed', error),
  });

  return <BackCamera output={output} {...cameraProps} />;
}
