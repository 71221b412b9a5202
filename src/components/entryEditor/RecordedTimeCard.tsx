import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateDurationMinutes, calculateWorkedMinutes } from '../../domain/duration';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { resolveEntryTimes } from '../../domain/entries/resolveEntryForm';
import { formatMinutes } from '../../domain/time/durationText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectProfile } from '../../store/selectors';
import type { EntryTimes } from '../../types/timeEntry';
import { SummaryCard } from '../ui/SummaryCard';

interface RecordedTimeCardProps {
  control: Control<EntryFormValues>;
  original?: EntryTimes;
}

/** Shows the duration that saving the form would record. */
export function RecordedTimeCard({ control, original }: RecordedTimeCardProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const roundingMin = useAppSelector(selectProfile)?.roundingMin ?? 0;
  const values = useWatch({ control, compute: (formValues: EntryFormValues) => formValues });
  const times = resolveEntryTimes(values, { timeZone: clock, roundingMin, original });

  function describeRounding(entry: EntryTimes): string | undefined {
    const workedMinutes = calculateWorkedMinutes(entry);
    if (entry.manualMinutes !== null || workedMinutes === calculateDurationMinutes(entry)) {
      return undefined;
    }
    return t('entryEditor.rounded', {
      duration: formatMinutes(workedMinutes),
      minutes: entry.roundingMin,
    });
  }

  return (
    <SummaryCard
      caption={t('entryEditor.recordedTime')}
      value={formatMinutes(times.ok ? calculateDurationMinutes(times.value) : 0)}
      unit={t('common.hourUnit')}
      detail={times.ok ? describeRounding(times.value) : undefined}
    />
  );
}
