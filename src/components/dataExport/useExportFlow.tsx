import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useRunAction } from '../../hooks/useRunAction';
import { useSnackbar } from '../../hooks/useSnackbar';
import { exportAllData } from '../../store/dataExport/exportAllData';
import { selectTimer } from '../../store/selectors';
import { ProgressSheet } from './ProgressSheet';

/** The caller renders `exportSheet`. */
export function useExportFlow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const hasTimer = useAppSelector(state => selectTimer(state) !== null);
  const [progress, setProgress] = useState<number | null>(null);

  const { run: startExport } = useAsyncHandler(async () => {
    setProgress(0);
    const result = await runAction(
      dispatch(exportAllData(setProgress)).finally(() => setProgress(null)),
    );
    if (result.ok && result.value === 'saved') {
      showSnackbar(t(hasTimer ? 'dataExport.export.savedWithoutTimer' : 'dataExport.export.saved'));
    }
  });

  const exportSheet = (
    <ProgressSheet
      title={t('dataExport.export.progressTitle')}
      message={t('dataExport.export.progressMessage')}
      progress={progress}
    />
  );
  return { startExport, exportSheet };
}
