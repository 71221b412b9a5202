import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HoursBook } from '../../domain/hours/hoursBook';
import { buildHoursChart, type ChartBar } from '../../domain/hours/hoursChart';
import { getIsoWeek } from '../../domain/time/calendar';
import { formatMinutes } from '../../domain/time/durationText';
import { useFormatters } from '../../hooks/useFormatters';
import type { DateRange } from '../../types/time';
import { BarChart } from './BarChart';

const DAYS_PER_WEEK = 7;

/** From 100 hours on, `h:mm` is wider than a bar, so the chart shows whole hours. */
const MAX_EXACT_MINUTES = 100 * 60 - 1;

export function PeriodChart({ book, range }: { book: HoursBook; range: DateRange }) {
  const { t } = useTranslation();
  const { formatDateRange, formatHours, formatMonth, formatNumber, formatWeekday } =
    useFormatters();
  const { unit, bars } = useMemo(() => buildHoursChart(book, range), [book, range]);
  const isExact = bars.every(({ minutes }) => Math.abs(minutes) <= MAX_EXACT_MINUTES);

  function formatAxisLabel({ range: { firstDate } }: ChartBar): string {
    switch (unit) {
      case 'day':
        return bars.length <= DAYS_PER_WEEK
          ? formatWeekday(firstDate)
          : String(Number(firstDate.slice(8)));
      case 'week':
        return t('hours.chart.weekLabel', { week: getIsoWeek(firstDate).week });
      case 'month':
        return formatMonth(firstDate).slice(0, 3);
      case 'year':
        return firstDate.slice(0, 4);
    }
  }

  function formatValueLabel({ minutes }: ChartBar): string {
    return isExact ? formatMinutes(minutes) : formatNumber(Math.round(minutes / 60));
  }

  if (bars.length === 1) {
    return null;
  }
  const barDescriptions = bars
    .filter(({ minutes }) => minutes !== 0)
    .map(bar => `${formatDateRange(bar.range)}: ${formatHours(bar.minutes)}`);

  return (
    <BarChart
      description={[t(`hours.chart.${unit}`), ...barDescriptions].join(', ')}
      bars={bars.map(bar => ({
        value: bar.minutes,
        valueLabel: formatValueLabel(bar),
        axisLabel: formatAxisLabel(bar),
      }))}
    />
  );
}
