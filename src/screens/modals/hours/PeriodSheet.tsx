import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangePicker } from '../../../components/ui/fields/DatePickers';
import { OptionSheet } from '../../../components/ui/sheets/OptionSheet';
import { ALL_TIME, getPeriodAround } from '../../../domain/hours/period';
import { getWeekRange } from '../../../domain/time/calendar';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { Period } from '../../../types/hours';

const PERIOD_KINDS = ['week', 'month', 'custom', 'allTime'] as const;

interface PeriodSheetProps {
  isVisible: boolean;
  period: Period;
  onSelect(period: Period): void;
  onClose(): void;
}

/** Week and Month lead to the current one, which is also the way back to today. */
export function PeriodSheet({ isVisible, period, onSelect, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatMonth } = useFormatters();
  const today = useToday();
  const [isPickingDates, setIsPickingDates] = useState(false);
  const descriptions = {
    week: t('hours.period.thisWeek', { dates: formatDateRange(getWeekRange(today)) }),
    month: t('hours.period.thisMonth', { month: formatMonth(today) }),
    custom: t('hours.period.chooseDates'),
    allTime: t('hours.period.everyEntry'),
  };

  function handleKindSelect(kind: Period['kind']) {
    if (kind === 'custom') {
      setIsPickingDates(true);
    } else {
      onSelect(kind === 'allTime' ? ALL_TIME : getPeriodAround(kind, today));
    }
  }

  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        title={t('hours.period.title')}
        options={PERIOD_KINDS.map(kind => ({
          value: kind,
          label: t(`hours.period.${kind}`),
          description: descriptions[kind],
        }))}
        value={period.kind}
        onSelect={handleKindSelect}
        onClose={onClose}
      />
      {isPickingDates && (
        <DateRangePicker
          value={period.range}
          onSelect={range => onSelect({ kind: 'custom', range })}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </>
  );
}
