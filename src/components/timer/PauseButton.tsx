import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { sizes } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { useTimerControls } from './useTimerControls';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores the second half of a double tap, which would undo the first. */
export function PauseButton({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { pause, resume } = useTimerControls();
  const lastPressEpochMsRef = useRef(0);

  async function handlePress() {
    const epochMs = clock.getEpochMs();
    if (Math.abs(epochMs - lastPressEpochMsRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressEpochMsRef.current = epochMs;
      await (isPaused ? resume() : pause());
    }
  }

  return (
    <IconButton
      label={t(isPaused ? 'timer.resume' : 'timer.pause')}
      icon={isPaused ? 'play' : 'pause'}
      tone={isPaused ? 'inverseAccent' : 'inverse'}
      size={sizes.touchTarget}
      onPress={handlePress}
    />
  );
}
