import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { parseTimeOfDay, toTimeOfDay, type Meridiem } from '../../../domain/time/timeOfDay';
import { useLocale } from '../../../hooks/useLocale';
import { spacing } from '../../../theme/metrics';
import type { TimeOfDay } from '../../../types/time';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SegmentedControl } from '../SegmentedControl';
import { BottomSheet } from '../sheets/BottomSheet';
import { PICKER_LOCALES } from './DatePickers';
import { TextField } from './TextField';

const MERIDIEM_OPTIONS = [
  { value: 'AM', label: 'AM' },
  { value: 'PM', label: 'PM' },
] as const;

interface TimeSheetProps {
  title: string;
  initialTime: TimeOfDay;
  onSelect(value: TimeOfDay): void;
  onClose(): void;
}

interface TypedTime {
  text: string;
  /** `null` with a 24-hour clock. */
  meridiem: Meridiem | null;
  isInvalid?: boolean;
}

/**
 * Open while mounted. It takes only the clock face from the library: its modal is wider than a
 * small phone, and its inputs have no labels and read a typed 12 AM as noon.
 */
export function TimeSheet({ title, initialTime, onSelect, onClose }: TimeSheetProps) {
  const { t } = useTranslation();
  const { language, uses24HourClock } = useLocale();
  const [clockTime, setClockTime] = useState(initialTime);
  const [focusedPart, setFocusedPart] = useState<'hours' | 'minutes'>('hours');
  const [typed, setTyped] = useState<TypedTime | null>(null);
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  const time = typed ? parseTimeOfDay(typed.text, typed.meridiem) : clockTime;

  function handleModePress() {
    const meridiem = hours < 12 ? 'AM' : 'PM';
    setClockTime(time ?? clockTime);
    setTyped(typed ? null : { text: '', meridiem: uses24HourClock ? null : meridiem });
  }

  function handleConfirmPress() {
    if (time === null) {
      setTyped(typed && { ...typed, isInvalid: true });
      return;
    }
    onClose();
    onSelect(time);
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <IconButton
            label={t(typed ? 'common.showClockFace' : 'common.typeTime')}
            icon={typed ? 'clock-outline' : 'keyboard-outline'}
            onPress={handleModePress}
          />
          <View style={styles.confirm}>
            <Button label={t('common.ok')} onPress={handleConfirmPress} />
          </View>
        </View>
      }
    >
      {typed ? (
        <TextField
          label={t('common.timeOfDay')}
          icon="clock-outline"
          hint={t('common.timeOfDayHint')}
          error={typed.isInvalid ? t('common.timeOfDayInvalid') : undefined}
          inputMode="decimal"
          autoFocus
          value={typed.text}
          onChangeText={text => setTyped({ text, meridiem: typed.meridiem })}
          onSubmitEditing={handleConfirmPress}
        />
      ) : (
        <TimePicker
          hours={hours}
          minutes={minutes}
          focused={focusedPart}
          inputType="picker"
          locale={PICKER_LOCALES[language]}
          use24HourClock={uses24HourClock}
          onFocusInput={setFocusedPart}
          onChange={picked => {
            setClockTime(toTimeOfDay(picked.hours, picked.minutes));
            setFocusedPart(picked.focused ?? focusedPart);
          }}
        />
      )}
      {typed?.meridiem && (
        <SegmentedControl
          label={t('common.meridiem')}
          options={MERIDIEM_OPTIONS}
          value={typed.meridiem}
          onChange={meridiem => setTyped({ ...typed, meridiem })}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  confirm: { flex: 1 },
});
