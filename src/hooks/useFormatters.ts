import { useMemo } from 'react';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import { useToday } from './useToday';

export function useFormatters(): Formatters {
  const { clock } = useServices();
  const { language, uses24HourClock } = useLocale();
  const today = useToday();
  return useMemo(
    () => createFormatters({ language, today, uses24HourClock, timeZone: clock }),
    [language, today, uses24HourClock, clock],
  );
}
