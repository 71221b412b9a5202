import { useTranslation } from 'react-i18next';
import { getImportHeading } from '../../../components/import/getImportHeading';
import { ImportPreview } from '../../../components/import/ImportPreview';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { BottomSheet } from '../../../components/ui/sheets/BottomSheet';
import type { SheetHeadingProps } from '../../../components/ui/sheets/SheetHeading';
import type { ImportReport } from '../../../domain/transfer/importFiles';
import { listAcceptedImports } from '../../../domain/transfer/importSummary';
import { useFormatters } from '../../../hooks/useFormatters';

interface ImportPreviewSheetProps {
  report: ImportReport;
  onImport(): Promise<void>;
  onCancel(): void;
}

export function ImportPreviewSheet({ report, onImport, onCancel }: ImportPreviewSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const acceptedImports = listAcceptedImports(report);
  const acceptedCount = acceptedImports.length;
  const fileCount = report.items.length;
  const isUpdate = acceptedImports.every(accepted => accepted.kind === 'order' && accepted.update);

  function getHeading(): SheetHeadingProps {
    const [firstImport] = acceptedImports;
    if (!firstImport) {
      return { title: t('scan.refusal.title') };
    }
    if (fileCount === 1) {
      return getImportHeading(firstImport, t, formatters);
    }
    return {
      title: t('scan.fileCount', { count: fileCount }),
      message:
        acceptedCount < fileCount
          ? t('scan.acceptedFileCount', { acceptedCount, fileCount })
          : undefined,
    };
  }

  return (
    <BottomSheet
      isVisible
      {...getHeading()}
      onClose={onCancel}
      footer={
        acceptedCount === 0 ? (
          <Button label={t('common.ok')} onPress={onCancel} />
        ) : (
          <ButtonRow>
            <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
            <Button
              label={t(isUpdate ? 'scan.update' : 'scan.import')}
              icon={isUpdate ? 'update' : 'tray-arrow-down'}
              onPress={onImport}
            />
          </ButtonRow>
        )
      }
    >
      <ImportPreview report={report} />
    </BottomSheet>
  );
}
