import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { materialFormSchema, toQuantityText } from '../../domain/entries/materials';
import { matchSuggestions } from '../../domain/suggestions/suggestions';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useLocale } from '../../hooks/useLocale';
import { useSuggestions } from '../../hooks/useSuggestions';
import { selectMaterialSuggestions } from '../../store/suggestions/suggestionSelectors';
import type { Material } from '../../types/timeEntry';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FieldRow } from '../ui/fields/FieldRow';
import { FormTextField } from '../ui/fields/FormTextField';
import { getNextFieldProps } from '../ui/fields/getNextFieldProps';
import { BottomSheet } from '../ui/sheets/BottomSheet';

const COMMON_UNITS = ['piece', 'metre', 'squareMetre', 'kilogram', 'litre', 'pack'] as const;

interface MaterialSheetProps {
  /** Absent for a new material. */
  material?: Material;
  onSave(material: Material): void;
  onDelete(): void;
  onClose(): void;
}

export function MaterialSheet({ material, onSave, onDelete, onClose }: MaterialSheetProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const suggestions = useSuggestions(selectMaterialSuggestions);
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: valibotResolver(materialFormSchema),
    defaultValues: {
      name: material?.name ?? '',
      quantity: toQuantityText(material?.quantity ?? 1, decimalSeparator),
      unit: material?.unit ?? '',
    },
  });
  const [name, unit] = useWatch({ control, name: ['name', 'unit'] });
  const confirmClose = useConfirmedClose(formState.isDirty, onClose);
  const submit = handleSubmit(values => onSave(values));

  function handleSuggestionPress(text: string) {
    const suggestedUnit = suggestions.find(suggestion => suggestion.text === text)?.value.unit;
    setValue('name', text, { shouldDirty: true, shouldValidate: true });
    setValue('unit', unit || (suggestedUnit ?? ''));
    setFocus('quantity');
  }

  return (
    <BottomSheet
      isVisible
      title={material ? t('materials.edit') : t('materials.add')}
      onClose={confirmClose}
      footer={
        <ButtonRow>
          <Button
            label={material ? t('common.delete') : t('common.cancel')}
            variant="outline"
            onPress={material ? onDelete : confirmClose}
          />
          <Button label={material ? t('common.done') : t('common.add')} onPress={submit} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('materials.name')}
        placeholder={t('materials.namePlaceholder')}
        autoFocus={!material}
        {...getNextFieldProps(() => setFocus('quantity'))}
        suggestions={matchSuggestions(suggestions, name)}
        onSuggestionPress={handleSuggestionPress}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="quantity"
          label={t('materials.quantity')}
          inputMode="decimal"
          selectTextOnFocus
          {...getNextFieldProps(() => setFocus('unit'))}
        />
        <FormTextField
          control={control}
          name="unit"
          label={t('materials.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </FieldRow>
      <ChipRow isScrollable>
        {COMMON_UNITS.map(key => t(`materials.units.${key}`)).map(commonUnit => (
          <Chip
            key={commonUnit}
            label={commonUnit}
            isSelected={unit === commonUnit}
            onPress={() => setValue('unit', commonUnit, { shouldDirty: true })}
          />
        ))}
      </ChipRow>
    </BottomSheet>
  );
}
