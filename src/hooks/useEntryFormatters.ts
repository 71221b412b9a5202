import { formatDayOffset, formatQuantity } from '../documents/hoursText';
import { getLocalTime } from '../domain/time/timestamps';
import type { EntryTimes, Material } from '../types/timeEntry';
import { useFormatters } from './useFormatters';
import { useLocale } from './useLocale';

/** Returns the general formatters together with those for the parts of an entry. */
export function useEntryFormatters() {
  const formatters = useFormatters();
  const { language } = useLocale();

  return {
    ...formatters,
    /** `22:00–02:30 (+1)`, or `null` for a duration-only entry. */
    formatInterval: ({ start, end }: Pick<EntryTimes, 'start' | 'end'>) =>
      end &&
      formatters.formatTimeRange(getLocalTime(start), getLocalTime(end)) +
        formatDayOffset(start, end),
    /** `6.5 m² Floor tiles · 2 bags Tile adhesive`. */
    formatMaterials: (materials: readonly Material[]) =>
      materials
        .map(material => `${formatQuantity(material, language)} ${material.name}`)
        .join(' · '),
  };
}
