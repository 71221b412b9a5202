import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreButton() {
  const { t } = useTranslation();
  const { startRestore, restoreSheet } = useRestoreFlow();
  return (
    <>
      <Button variant="text" label={t('dataExport.restore.title')} onPress={startRestore} />
      {restoreSheet}
    </>
  );
}
