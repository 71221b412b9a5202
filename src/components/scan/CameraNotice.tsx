import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { EmptyState } from '../common/EmptyState';
import type { ButtonProps } from '../ui/Button';
import type { CameraStatus } from './useCameraAccess';

type NoticeStatus = Exclude<CameraStatus, 'granted'>;

const APPEARANCES = {
  off: { icon: 'file-import-outline', tone: 'success' },
  asking: { icon: 'camera-outline', tone: 'success' },
  denied: { icon: 'camera-off-outline', tone: 'warning' },
  unavailable: { icon: 'camera-off-outline', tone: 'neutral' },
} as const;

interface CameraNoticeProps {
  status: NoticeStatus;
  onRequestCamera(): void;
}

/** Stands in for the camera image, and says why there is none. */
export function CameraNotice({ status, onRequestCamera }: CameraNoticeProps) {
  const { t } = useTranslation();
  const { systemLinks, logger } = useServices();
  const openSettings = () =>
    systemLinks.openAppSettings().catch(error => logger.logError('openAppSettings failed', error));
  const actions: Partial<Record<NoticeStatus, ButtonProps>> = {
    off: { label: t('scan.scanCode'), icon: 'qrcode-scan', onPress: onRequestCamera },
    denied: { label: t('common.openSettings'), icon: 'cog-outline', onPress: openSettings },
    unavailable: { label: t('common.retry'), icon: 'refresh', onPress: onRequestCamera },
  };
  const action = actions[status];

  return (
    <EmptyState
      {...APPEARANCES[status]}
      title={t(`scan.camera.${status}.title`)}
      message={t(`scan.camera.${status}.message`)}
      action={action && { ...action, variant: 'outline' }}
    />
  );
}
