import { useTranslation } from 'react-i18next';
import { useLastExportText } from '../dataExport/useLastExportText';
import { useRestoreFlow } from '../dataExport/useRestoreFlow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface DataRowsProps {
  onExport(): void;
  onDeleteAll(): void;
}

export function DataRows({ onExport, onDeleteAll }: DataRowsProps) {
  const { t } = useTranslation();
  const lastExportText = useLastExportText();
  const { startRestore, restoreSheet } = useRestoreFlow();
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('dataExport.export.title')}
          subtitle={lastExportText}
          icon="export-variant"
          tone="success"
          onPress={onExport}
        />
        <ListRow
          title={t('dataExport.restore.title')}
          subtitle={t('dataExport.restore.subtitle')}
          icon="backup-restore"
          tone="success"
          onPress={startRestore}
        />
        <ListRow
          title={t('dataExport.deletion.title')}
          titleColor="error"
          subtitle={t('dataExport.deletion.subtitle')}
          icon="trash-can-outline"
          tone="error"
          onPress={onDeleteAll}
        />
      </RowGroup>
      {restoreSheet}
    </>
  );
}
