import { memo, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../constants/limits';
import { findOperationRemovalError, sumPlannedMinutes } from '../../domain/orders/operations';
import type { OperationInput, OrderFormValues } from '../../domain/orders/orderSchemas';
import { formatMinutes } from '../../domain/time/durationText';
import { useAppStore } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { selectOrderById, selectTimer } from '../../store/selectors';
import { FieldError } from '../ui/fields/FieldError';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { OperationRow } from './OperationRow';
import { OperationSheet } from './OperationSheet';

interface OperationsFieldProps {
  control: Control<OrderFormValues>;
  /** `undefined` for a new order. */
  orderId: string | undefined;
}

/** Memoised, so that typing in another field does not render up to 50 rows again. */
export const OperationsField = memo(function OperationsFieldContent({
  control,
  orderId,
}: OperationsFieldProps) {
  const { t } = useTranslation();
  const { getState } = useAppStore();
  const { createId } = useServices();
  const { showError } = useFeedback();
  const { field, fieldState } = useController({ control, name: 'operations' });
  const [editedOperation, setEditedOperation] = useState<OperationInput | null>(null);
  const operations = field.value;
  const plannedMinutes = sumPlannedMinutes(operations);
  const isEditedNew = !operations.some(({ id }) => id === editedOperation?.id);

  function openNewOperation(operationCount: number) {
    if (operationCount < LIMITS.maxOperationCount) {
      setEditedOperation({ id: createId(), name: '', description: '', plannedHours: null });
    } else {
      showError({ code: 'tooManyOperations' });
    }
  }

  function saveOperation(saved: OperationInput) {
    field.onChange(
      isEditedNew
        ? [...operations, saved]
        : operations.map(operation => (operation.id === saved.id ? saved : operation)),
    );
    setEditedOperation(null);
  }

  function deleteOperation(operationId: string) {
    const state = getState();
    const aggregate = orderId && selectOrderById(state, orderId);
    const error =
      aggregate && findOperationRemovalError(aggregate, operationId, selectTimer(state));
    if (error) {
      showError(error);
      return;
    }
    field.onChange(operations.filter(({ id }) => id !== operationId));
    setEditedOperation(null);
  }

  function moveOperation(operation: OperationInput, targetIndex: number) {
    const others = operations.filter(({ id }) => id !== operation.id);
    field.onChange([...others.slice(0, targetIndex), operation, ...others.slice(targetIndex)]);
  }

  return (
    <>
      <SectionHeader
        title={t('orderEditor.operations')}
        detail={
          plannedMinutes === null
            ? undefined
            : t('common.plannedHours', { duration: formatMinutes(plannedMinutes) })
        }
      />
      <RowGroup>
        {operations.map((operation, index) => (
          <OperationRow
            key={operation.id}
            operation={operation}
            isFirst={index === 0}
            isLast={index === operations.length - 1}
            onPress={() => setEditedOperation(operation)}
            onMove={step => moveOperation(operation, index + step)}
            onDelete={() => deleteOperation(operation.id)}
          />
        ))}
        <ListRow
          title={t('orderEditor.addOperation')}
          titleColor="primary"
          icon="plus"
          hasChevron={false}
          onPress={() => openNewOperation(operations.length)}
        />
      </RowGroup>
      <FieldError error={fieldState.error} />
      {editedOperation && (
        <OperationSheet
          operation={editedOperation}
          isNew={isEditedNew}
          onSave={saveOperation}
          onSaveAndAdd={operation => {
            saveOperation(operation);
            openNewOperation(operations.length + 1);
          }}
          onDelete={() => deleteOperation(editedOperation.id)}
          onClose={() => setEditedOperation(null)}
        />
      )}
    </>
  );
});
