import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/selectors';
import { spacing } from '../../theme/metrics';
import type { WorkOrder } from '../../types/order';
import { Card } from '../ui/Card';
import { DateField } from '../ui/fields/DateField';
import { SelectField } from '../ui/fields/SelectField';
import { BreakField } from './BreakField';
import { DurationField } from './DurationField';
import { EmployeeField } from './EmployeeField';
import { IntervalFields } from './IntervalFields';

interface EntryFieldsProps {
  control: Control<EntryFormValues>;
  order: WorkOrder;
}

export function EntryFields({ control, order }: EntryFieldsProps) {
  const { t } = useTranslation();
  const isOffice = useAppSelector(selectProfile)?.role === 'office';
  const mode = useWatch({ control, name: 'mode' });
  const operation = useController({ control, name: 'operationId' });
  const date = useController({ control, name: 'date' });

  return (
    <Card style={styles.card}>
      <SelectField
        label={t('entryEditor.operation')}
        options={order.operations.map(({ id, name }) => ({ value: id, label: name }))}
        value={operation.field.value}
        onChange={operation.field.onChange}
        error={operation.fieldState.error}
      />
      {isOffice && <EmployeeField control={control} />}
      <DateField
        label={t('entryEditor.date')}
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error}
      />
      {mode === 'interval' ? (
        <>
          <IntervalFields control={control} />
          <BreakField control={control} />
        </>
      ) : (
        <DurationField control={control} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
