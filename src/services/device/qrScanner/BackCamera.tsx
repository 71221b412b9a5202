import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../QrScanner';
import { logger } from '../logger';

interface BackCameraProps extends Omit<CameraViewProps, 'onCodeScanned'> {
  output: CameraOutput;
}

export function BackCamera({
  output,
  isActive,
  isTorchOn,
  onStarted,
  onUnavailable,
}: BackCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const canSetTorch = isActive && isRunning && device?.hasTorch;

  function handleError(error: unknown) {
    logger.logError('The camera failed', error);
    onUnavailable();
  }

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  const loadDevice = useEffectEvent(() => {
    getDefaultCameraDevice('back').then(
      backDevice => (backDevice ? setDevice(backDevice) : onUnavailable()),
      handleError,
    );
  });
  useEffect(() => loadDevice(), []);

  // The `torchMode` prop would report a failure of the torch as a failure of the camera.
  useEffect(() => {
    if (canSetTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => logger.logError('setTorchMode failed', error));
    }
  }, [canSetTorch, isTorchOn]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      orientationSource="interface"
      onStarted={() => {
        setIsRunning(true);
        onStarted({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
