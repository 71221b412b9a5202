import { useEffect, useState } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../hooks/useServices';
import type { CameraPermission } from '../../services/QrScanner';

/** `off` means that the user has not asked for the camera. */
export type CameraStatus = 'off' | 'asking' | 'denied' | 'unavailable' | 'granted';

function toCameraStatus(permission: CameraPermission): CameraStatus {
  return permission === 'undetermined' ? 'asking' : permission;
}

/** Asks for the permission once per request of the user, and reads it again in the foreground. */
export function useCameraAccess({ isRequested }: { isRequested: boolean }) {
  const { qrScanner, logger } = useServices();
  const [status, setStatus] = useState<CameraStatus>(() =>
    isRequested ? toCameraStatus(qrScanner.getPermission()) : 'off',
  );

  useEffect(() => {
    if (status === 'asking') {
      qrScanner.requestPermission().then(setStatus, error => {
        logger.logError('requestPermission failed', error);
        setStatus('unavailable');
      });
    }
  }, [status, qrScanner, logger]);

  // After one refusal Android still reads `undetermined`, which must not prompt again here.
  useOnForeground(() => {
    if (status !== 'off' && status !== 'asking') {
      setStatus(qrScanner.getPermission() === 'granted' ? 'granted' : 'denied');
    }
  });

  return {
    status,
    requestCamera: () => setStatus(toCameraStatus(qrScanner.getPermission())),
    reportUnavailable: () => setStatus('unavailable'),
  };
}
