import { getLocalTime, toLocalTimestamp } from '../../src/domain/time/timestamps';
import type { Clock } from '../../src/services/Clock';
import { useRepeatedRender } from '../useRepeatedRender';

const SIGNAL_AND_BATTERY_GLYPHS = '\u{F08BE}\u{F0081}';

export function SystemBars({ clock }: { clock: Clock }) {
  useRepeatedRender();

  return (
    <>
      <div className="status-bar" aria-hidden>
        <time data-time={getLocalTime(toLocalTimestamp(clock.getEpochMs(), clock))} />
        <span className="status-bar-icons">{SIGNAL_AND_BATTERY_GLYPHS}</span>
      </div>
      <div className="home-bar" />
    </>
  );
}
