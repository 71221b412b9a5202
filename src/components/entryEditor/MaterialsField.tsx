import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../constants/limits';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { useFeedback } from '../../hooks/useFeedback';
import type { Material } from '../../types/timeEntry';
import { MaterialRow } from '../entries/MaterialRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwipeToDeleteRow } from '../ui/SwipeToDeleteRow';
import { MaterialSheet } from './MaterialSheet';

export function MaterialsField({ control }: { control: Control<EntryFormValues> }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { field } = useController({ control, name: 'materials' });
  const materials = field.value;
  /** The length of the list stands for a new material. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  /** Without a replacement, removes the material. */
  function replaceMaterial(index: number, ...replacement: Material[]) {
    field.onChange([...materials.slice(0, index), ...replacement, ...materials.slice(index + 1)]);
    setEditedIndex(null);
  }

  function handleAddPress() {
    if (materials.length < LIMITS.maxMaterialCount) {
      setEditedIndex(materials.length);
    } else {
      showError({ code: 'tooManyMaterials' });
    }
  }

  return (
    <>
      <SectionHeader title={t('materials.title')} />
      <RowGroup>
        {materials.map((material, index) => (
          <SwipeToDeleteRow
            key={`${index} ${material.name}`}
            deleteLabel={t('materials.delete', { name: material.name })}
            onDelete={() => replaceMaterial(index)}
          >
            {actionProps => (
              <MaterialRow
                {...actionProps}
                material={material}
                onPress={() => setEditedIndex(index)}
              />
            )}
          </SwipeToDeleteRow>
        ))}
        <ListRow
          title={t('materials.add')}
          titleColor="primary"
          icon="plus"
          hasChevron={false}
          onPress={handleAddPress}
        />
      </RowGroup>
      {editedIndex !== null && (
        <MaterialSheet
          material={materials[editedIndex]}
          onSave={material => replaceMaterial(editedIndex, material)}
          onDelete={() => replaceMaterial(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
