import { useFormatters } from '../../hooks/useFormatters';
import type { WorkOrder } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
import { EntryRow } from '../entries/EntryRow';

interface HoursEntryRowProps {
  order: WorkOrder;
  entry: TimeEntry;
  isOverlapping: boolean;
}

export function HoursEntryRow({ order, entry, isOverlapping }: HoursEntryRowProps) {
  const { formatInterval } = useFormatters();
  const details = [order.number, entry.employeeName, formatInterval(entry)];
  return <EntryRow order={order} entry={entry} details={details} isOverlapping={isOverlapping} />;
}
