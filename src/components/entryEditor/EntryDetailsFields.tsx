import { useContext, useEffect, useRef } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/fields/FormTextField';
import { FieldScrollerContext } from '../ui/layout/FormScrollView';
import { MaterialsField } from './MaterialsField';

interface EntryDetailsFieldsProps {
  control: Control<EntryFormValues>;
  /** Scrolls the fields into view. */
  shouldReveal?: boolean;
}

export function EntryDetailsFields({ control, shouldReveal }: EntryDetailsFieldsProps) {
  const { t } = useTranslation();
  const scroller = useContext(FieldScrollerContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (shouldReveal && viewRef.current) {
      scroller?.revealField(viewRef.current);
    }
  }, [shouldReveal, scroller]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.fields}>
      <Card>
        <FormTextField
          control={control}
          name="note"
          label={t('entryEditor.note')}
          placeholder={t('entryEditor.notePlaceholder')}
          multiline
        />
      </Card>
      <MaterialsField control={control} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
