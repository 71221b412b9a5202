import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryFormValues } from '../../domain/entries/entryForm';
import { SegmentedControl } from '../ui/SegmentedControl';

export function ModeField({ control }: { control: Control<EntryFormValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'mode' });

  return (
    <SegmentedControl
      label={t('entryEditor.mode')}
      options={[
        { value: 'interval', label: t('entryEditor.modes.interval') },
        { value: 'duration', label: t('entryEditor.modes.duration') },
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
