import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkedOrderField } from '../components/reminders/LinkedOrderField';
import { ReminderScheduleFields } from '../components/reminders/ReminderScheduleFields';
import { useConfirmReminderSaved } from '../components/reminders/useConfirmReminderSaved';
import { useDeleteReminder } from '../components/reminders/useDeleteReminder';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { FormTextField } from '../components/ui/fields/FormTextField';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/layout/Screen';
import { createReminderFormValues, toReminderFormValues } from '../domain/reminders/reminderForm';
import { reminderFormSchema, type ReminderFormValues } from '../domain/reminders/reminderSchemas';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/useAppStore';
import { useFeedback } from '../hooks/useFeedback';
import { useServices } from '../hooks/useServices';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { saveReminder } from '../store/reminders/reminderThunks';
import { selectOrderById, selectReminders } from '../store/selectors';
import { spacing } from '../theme/metrics';
import type { RootScreenProps } from '../types/navigation';
import type { Reminder } from '../types/reminder';

export function ReminderEditorScreen({ navigation, route }: RootScreenProps<'ReminderEditor'>) {
  const { reminderId, orderId } = route.params ?? {};
  const { t } = useTranslation();
  const { clock } = useServices();
  const { showError } = useFeedback();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmReminderSaved();
  const deleteReminder = useDeleteReminder();
  const order = useAppSelector(state => (orderId ? selectOrderById(state, orderId) : undefined));
  // Read once, so that the screen does not turn into "New reminder" while it closes after a delete.
  const [reminder] = useState(() =>
    selectReminders(store.getState()).find(({ id }) => id === reminderId),
  );
  const [defaultValues] = useState(() =>
    reminder
      ? toReminderFormValues(reminder, clock)
      : createReminderFormValues(order?.order, clock.getEpochMs(), clock),
  );

  const { control, formState, handleSubmit, setError } = useForm<ReminderFormValues>({
    resolver: valibotResolver(reminderFormSchema),
    defaultValues,
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveValues(values: ReminderFormValues) {
    const result = await dispatch(saveReminder(values, reminder?.id));
    if (result.ok) {
      confirmSaved(result.value);
      closeEditor();
    } else if (result.error.field === 'time' || result.error.field === 'orderId') {
      setError(result.error.field, { message: result.error.code });
    } else {
      showError(result.error);
    }
  }

  async function handleDeletePress(deletedReminder: Reminder) {
    if ((await deleteReminder(deletedReminder)).ok) {
      closeEditor();
    }
  }

  return (
    <Screen
      title={t(reminder ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')}
      leading="close"
      headerAction={
        reminder && (
          <IconButton
            label={t('reminders.editor.delete')}
            icon="trash-can-outline"
            color="error"
            onPress={() => handleDeletePress(reminder)}
          />
        )
      }
      footer={
        <Button label={t('common.save')} icon="check" onPress={() => handleSubmit(saveValues)()} />
      }
    >
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="title"
          label={t('reminders.editor.title')}
          placeholder={t('reminders.editor.titlePlaceholder')}
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="body"
          label={t('reminders.editor.body')}
          placeholder={t('common.optional')}
          multiline
        />
      </Card>
      <Card style={styles.card}>
        <ReminderScheduleFields control={control} />
      </Card>
      <Card>
        <LinkedOrderField control={control} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
