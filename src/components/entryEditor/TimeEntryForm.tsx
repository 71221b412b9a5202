import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { WorkOrder } from '../../types/order';
import type { Result } from '../../types/result';
import type { EntryTimes, TimeEntry } from '../../types/timeEntry';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Screen } from '../ui/layout/Screen';
import { EntryDetailsFields } from './EntryDetailsFields';
import { EntryFields } from './EntryFields';
import { ModeField } from './ModeField';
import { RecordedTimeCard } from './RecordedTimeCard';
import { useDescribeEntryError } from './useDescribeEntryError';

const FIELDS_WITH_ERROR = [
  'operationId',
  'employeeName',
  'date',
  'start',
  'end',
  'breakMin',
  'manualMinutes',
  'note',
] as const;

interface TimeEntryFormProps {
  title: string;
  order: WorkOrder;
  defaultValues: EntryFormValues;
  /** The times of the edited entry or the stopped timer. */
  original?: EntryTimes;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Scrolls to the note and materials. */
  shouldRevealDetails?: boolean;
  onSave(values: EntryFormValues): Promise<Result<TimeEntry>>;
  /** Delete or Discard. `onPress` resolves with `true` when the screen is to close. */
  removal?: { label: string; onPress(): Promise<boolean> };
}

/** The screen for adding an entry, editing one and reviewing a timer. It closes after a save. */
export function TimeEntryForm(props: TimeEntryFormProps) {
  const { title, order, defaultValues, original, notice, shouldRevealDetails, onSave, removal } =
    props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHours } = useFormatters();
  const { showError, showSnackbar } = useFeedback();
  const describeEntryError = useDescribeEntryError();
  const { control, formState, getValues, setError, clearErrors, watch } = useForm({
    defaultValues,
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  // An error such as an overlap depends on several fields, so any change can resolve it.
  useEffect(() => watch(() => clearErrors()).unsubscribe, [watch, clearErrors]);

  function close() {
    allowLeaving();
    navigation.goBack();
  }

  async function handleSavePress() {
    const result = await onSave(getValues());
    if (result.ok) {
      showSnackbar(t('entryEditor.saved', { duration: formatHours(result.value.durationMin) }));
      close();
      return;
    }
    const field = FIELDS_WITH_ERROR.find(name => name === result.error.field);
    if (field) {
      setError(field, { message: describeEntryError(result.error) });
    } else {
      showError(result.error);
    }
  }

  async function handleRemovePress() {
    if (await removal?.onPress()) {
      close();
    }
  }

  return (
    <Screen
      title={title}
      subtitle={formatOrderHeading(order)}
      leading="close"
      footer={
        <ButtonRow>
          {removal && (
            <Button label={removal.label} variant="outline" onPress={handleRemovePress} />
          )}
          <Button label={t('entryEditor.save')} onPress={handleSavePress} />
        </ButtonRow>
      }
    >
      {notice}
      <ModeField control={control} />
      <EntryFields control={control} order={order} />
      <RecordedTimeCard control={control} original={original} />
      <EntryDetailsFields control={control} shouldReveal={shouldRevealDetails} />
    </Screen>
  );
}
