import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { operationFormSchema, type OperationInput } from '../../domain/orders/orderSchemas';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FormTextField } from '../ui/fields/FormTextField';
import { getNextFieldProps } from '../ui/fields/getNextFieldProps';
import { BottomSheet } from '../ui/sheets/BottomSheet';

interface OperationSheetProps {
  /** The form resets when another operation is passed. */
  operation: OperationInput;
  isNew: boolean;
  onSave(operation: OperationInput): void;
  onSaveAndAdd(operation: OperationInput): void;
  onDelete(): void;
  onClose(): void;
}

export function OperationSheet(props: OperationSheetProps) {
  const { operation, isNew, onSave, onSaveAndAdd, onDelete, onClose } = props;
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(operationFormSchema),
    values: {
      ...operation,
      plannedHours: String(operation.plannedHours ?? '').replace('.', decimalSeparator),
    },
  });
  const confirmClose = useConfirmedClose(formState.isDirty, onClose);

  // After Add another, Done on the untouched form ends the series.
  const handleDonePress = formState.isDirty ? handleSubmit(values => onSave(values)) : onClose;
  const handleAddAnotherPress = handleSubmit(values => {
    onSaveAndAdd(values);
    setFocus('name');
  });

  return (
    <BottomSheet
      isVisible
      title={t(isNew ? 'orderEditor.operation.newTitle' : 'orderEditor.operation.editTitle')}
      onClose={confirmClose}
      footer={
        <ButtonRow>
          <Button
            label={isNew ? t('orderEditor.operation.addAnother') : t('common.delete')}
            variant="outline"
            onPress={isNew ? handleAddAnotherPress : onDelete}
          />
          <Button label={t('common.done')} onPress={handleDonePress} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('orderEditor.operation.name')}
        placeholder={t('orderEditor.operation.namePlaceholder')}
        autoFocus={isNew}
        {...getNextFieldProps(() => setFocus('plannedHours'))}
      />
      <FormTextField
        control={control}
        name="plannedHours"
        label={t('orderEditor.operation.plannedHours')}
        icon="timer-sand"
        unit={t('common.hourUnit')}
        placeholder={t('common.optional')}
        inputMode="decimal"
        {...getNextFieldProps(() => setFocus('description'))}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('orderEditor.operation.description')}
        placeholder={t('common.optional')}
        multiline
      />
    </BottomSheet>
  );
}
