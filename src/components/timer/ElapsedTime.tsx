import { MS_PER_SECOND } from '../../domain/time/calendar';
import { formatSeconds } from '../../domain/time/durationText';
import { calculateElapsedSeconds } from '../../domain/timer/timerState';
import { useClockValue } from '../../hooks/useClockValue';
import type { ColorRole } from '../../theme/colors';
import type { RunningTimer } from '../../types/timer';
import { Text } from '../ui/Text';

/** A component of its own, so that a tick renders nothing else. */
export function ElapsedTime({ timer, color }: { timer: RunningTimer; color: ColorRole }) {
  const elapsedSeconds = useClockValue(MS_PER_SECOND, epochMs =>
    calculateElapsedSeconds(timer, epochMs),
  );
  return (
    <Text role="timer" variant="title" color={color} isTabular>
      {formatSeconds(elapsedSeconds)}
    </Text>
  );
}
