import type { OrderRecords } from '../../types/order';
import type { Profile } from '../../types/profile';
import type { IsoDate, TimeOfDay } from '../../types/time';
import type { EntryContent, Material } from '../../types/timeEntry';
import { formatMinutes } from '../time/durationText';
import { getLocalDate, getLocalTime } from '../time/timestamps';

/** The time entry editor's fields, as typed. An `AppError.field` names one of them. */
export interface EntryFormValues {
  mode: 'interval' | 'duration';
  operationId: string;
  employeeName: string;
  date: IsoDate;
  start: TimeOfDay | null;
  end: TimeOfDay | null;
  endsNextDay: boolean;
  breakMin: string;
  manualMinutes: string;
  note: string;
  materials: Material[];
}

export function canEndNextDay({ start, end }: Pick<EntryFormValues, 'start' | 'end'>): boolean {
  return start !== null && end !== null && end <= start;
}

/** A new entry continues the order's latest operation. The default break only prefills the form. */
export function createEntryFormValues(
  { order, entries }: OrderRecords,
  profile: Profile,
  today: IsoDate,
): EntryFormValues {
  return {
    mode: 'interval',
    operationId: entries[entries.length - 1]?.operationId ?? order.operations[0]?.id ?? '',
    employeeName: profile.displayName,
    date: today,
    start: null,
    end: null,
    endsNextDay: false,
    breakMin: String(profile.defaultBreakMin),
    manualMinutes: '',
    note: '',
    materials: [],
  };
}

export function toEntryFormValues(entry: EntryContent): EntryFormValues {
  const { start, end, manualMinutes } = entry;
  return {
    mode: manualMinutes === null ? 'interval' : 'duration',
    operationId: entry.operationId,
    employeeName: entry.employeeName,
    date: getLocalDate(start),
    start: end === null ? null : getLocalTime(start),
    end: end === null ? null : getLocalTime(end),
    endsNextDay: end !== null && getLocalDate(end) > getLocalDate(start),
    breakMin: String(entry.breakMin),
    manualMinutes: manualMinutes === null ? '' : formatMinutes(manualMinutes),
    note: entry.note,
    materials: [...entry.materials],
  };
}
