import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { DatePickerModal, de, enGB, registerTranslation } from 'react-native-paper-dates';
import { useLocale } from '../../../hooks/useLocale';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useToday } from '../../../hooks/useToday';
import type { DateRange, IsoDate } from '../../../types/time';

/** British English writes the day before the month, as the rest of the app does. */
export const PICKER_LOCALES = { en: 'en-GB', de: 'de' };

registerTranslation(PICKER_LOCALES.en, enGB);
registerTranslation(PICKER_LOCALES.de, { ...de, close: 'Schließen' });

interface PickerProps<Value> {
  value: Value | null;
  onSelect(value: Value): void;
  onClose(): void;
}

function toIsoDate(date: Date): IsoDate {
  return dayjs(date).format('YYYY-MM-DD');
}

/** The picker discards the user's choice whenever it receives a new `Date` object. */
function useStableDate(date: IsoDate | undefined): Date | undefined {
  return useMemo(() => (date ? dayjs(date).toDate() : undefined), [date]);
}

function useModalProps() {
  const { language } = useLocale();
  const isMotionReduced = useReducedMotion();
  return {
    visible: true,
    locale: PICKER_LOCALES[language],
    startWeekOnMonday: true,
    startYear: 2000,
    endYear: 2100,
    animationType: isMotionReduced ? 'none' : 'fade',
  } as const;
}

/** Open while mounted. It calls `onClose` before `onSelect`. */
export function DatePicker({
  label,
  value,
  onSelect,
  onClose,
}: PickerProps<IsoDate> & { label: string }) {
  const modalProps = useModalProps();
  const today = useToday();
  const initialDate = useStableDate(value ?? today);

  function handleConfirm({ date }: { date: Date | undefined }) {
    onClose();
    if (date) {
      onSelect(toIsoDate(date));
    }
  }

  return (
    <Portal>
      <DatePickerModal
        {...modalProps}
        mode="single"
        label={label}
        date={initialDate}
        onConfirm={handleConfirm}
        onDismiss={onClose}
      />
    </Portal>
  );
}

/** Open while mounted. A single chosen day is a range of one day. */
export function DateRangePicker({ value, onSelect, onClose }: PickerProps<DateRange>) {
  const { t } = useTranslation();
  const modalProps = useModalProps();
  const initialStartDate = useStableDate(value?.firstDate);
  const initialEndDate = useStableDate(value?.lastDate);

  function handleConfirm({ startDate, endDate }: { startDate?: Date; endDate?: Date }) {
    onClose();
    if (startDate) {
      const start = toIsoDate(startDate);
      const end = toIsoDate(endDate ?? startDate);
      // Typed dates can be in either order.
      onSelect(
        start <= end ? { firstDate: start, lastDate: end } : { firstDate: end, lastDate: start },
      );
    }
  }

  return (
    <Portal>
      <DatePickerModal
        {...modalProps}
        mode="range"
        label={t('common.selectDateRange')}
        startLabel={t('common.from')}
        endLabel={t('common.to')}
        startDate={initialStartDate}
        endDate={initialEndDate}
        onConfirm={handleConfirm}
        onDismiss={onClose}
      />
    </Portal>
  );
}
