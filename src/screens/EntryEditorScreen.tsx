import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { useDeleteEntry } from '../components/entries/useDeleteEntry';
import { ReadOnlyEntry } from '../components/entryEditor/ReadOnlyEntry';
import { TimeEntryForm } from '../components/entryEditor/TimeEntryForm';
import { Screen } from '../components/ui/layout/Screen';
import { createEntryFormValues, toEntryFormValues } from '../domain/entries/entryForm';
import { isReadOnlyEntry } from '../domain/entries/entryState';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useToday } from '../hooks/useToday';
import { addEntry, updateEntry } from '../store/entries/entryThunks';
import { selectOrderById, selectProfile } from '../store/selectors';
import type { RootScreenProps } from '../types/navigation';

export function EntryEditorScreen({ navigation, route }: RootScreenProps<'EntryEditor'>) {
  const { orderId, entryId, shouldRevealDetails } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const deleteEntry = useDeleteEntry();
  const profile = useAppSelector(selectProfile);
  const aggregate = useAppSelector(state => selectOrderById(state, orderId));
  // Read once, so that the form stays on screen while it closes after Delete.
  const [entry] = useState(() => aggregate?.entries.find(({ id }) => id === entryId));

  if (!profile || !aggregate || (entryId !== undefined && !entry)) {
    return (
      <Screen title={t('entryEditor.viewTitle')}>
        <EmptyState
          icon="clock-remove-outline"
          title={t('errors.entryNotFound')}
          message={t('entryEditor.notFoundMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!entry) {
    return (
      <TimeEntryForm
        title={t('entryEditor.addTitle')}
        order={aggregate.order}
        defaultValues={createEntryFormValues(aggregate, profile, today)}
        onSave={values => dispatch(addEntry(orderId, values))}
      />
    );
  }
  if (isReadOnlyEntry(entry)) {
    return <ReadOnlyEntry order={aggregate.order} entry={entry} />;
  }
  return (
    <TimeEntryForm
      title={t('entryEditor.editTitle')}
      order={aggregate.order}
      defaultValues={toEntryFormValues(entry)}
      original={entry}
      shouldRevealDetails={shouldRevealDetails}
      onSave={values => dispatch(updateEntry({ orderId, entryId: entry.id }, values))}
      removal={{ label: t('common.delete'), onPress: () => deleteEntry(entry) }}
    />
  );
}
