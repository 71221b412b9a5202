import { weakMapMemoize } from '@reduxjs/toolkit';
import { getDayDetails } from '../../domain/hours/dayDetails';
import type { HoursBook, HoursDay } from '../../domain/hours/hoursBook';
import { clampRange } from '../../domain/hours/period';
import type { Formatters } from '../../i18n/formatters';
import type { Period } from '../../types/hours';
import type { OrderAggregate } from '../../types/order';
import { indexById } from '../../utils/collections';
import { SectionHeader } from '../ui/SectionHeader';
import { HoursEntryRow } from './HoursEntryRow';
import type { HoursSection } from './HoursList';
import { WeekHeader } from './WeekHeader';

/** A day is sorted and checked for overlaps when its first row is rendered. */
const getCachedDayDetails = weakMapMemoize(getDayDetails);

const getCachedOrderIndex = weakMapMemoize((orders: readonly OrderAggregate[]) =>
  indexById(orders.map(({ order }) => order)),
);

function renderEntryRow(orders: readonly OrderAggregate[], day: HoursDay, index: number) {
  const { entries, overlappingIds } = getCachedDayDetails(orders, day);
  const entry = entries[index];
  const order = entry && getCachedOrderIndex(orders).get(entry.orderId);
  return (
    order && (
      <HoursEntryRow order={order} entry={entry} isOverlapping={overlappingIds.has(entry.id)} />
    )
  );
}

/** One section per day. The period's card already heads a single week. */
export function listDaySections(
  orders: readonly OrderAggregate[],
  book: HoursBook,
  period: Period,
  { formatDayHeading, formatHours }: Formatters,
): HoursSection[] {
  return book.weeks.flatMap(week =>
    week.days.map((day, dayIndex) => ({
      key: day.date,
      data: day.entries,
      renderHeader: () => (
        <>
          {dayIndex === 0 && period.kind !== 'week' && (
            <WeekHeader range={clampRange(week.range, period.range)} minutes={week.minutes} />
          )}
          <SectionHeader title={formatDayHeading(day.date)} detail={formatHours(day.minutes)} />
        </>
      ),
      renderRow: index => renderEntryRow(orders, day, index),
    })),
  );
}
