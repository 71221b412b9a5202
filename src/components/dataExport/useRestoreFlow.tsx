import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useRunAction } from '../../hooks/useRunAction';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ExternalFile } from '../../services/FilePicker';
import {
  pickExportFile,
  readExportFile,
  recoverExportFile,
  restoreExport,
} from '../../store/dataExport/restoreThunks';
import type { DataExport } from '../../types/dataExport';
import type { AppError } from '../../types/result';
import { ProgressSheet } from './ProgressSheet';
import { RefusalSheet } from './RefusalSheet';
import { RestoreSheet } from './RestoreSheet';

type RestoreStep =
  | { name: 'checking' | 'writing'; progress: number }
  | { name: 'refused'; file: ExternalFile; error: AppError }
  | { name: 'confirming'; dataExport: DataExport };

/** The caller renders `restoreSheet`. */
export function useRestoreFlow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const [step, setStep] = useState<RestoreStep | null>(null);

  async function checkFile(file: ExternalFile, readFile: typeof readExportFile) {
    const onProgress = (progress: number) => setStep({ name: 'checking', progress });
    onProgress(0);
    const read = await dispatch(readFile(file, onProgress));
    setStep(
      read.ok
        ? { name: 'confirming', dataExport: read.value }
        : { name: 'refused', file, error: read.error },
    );
  }

  const { run: startRestore } = useAsyncHandler(async () => {
    const picked = await runAction(dispatch(pickExportFile()));
    if (picked.ok && picked.value !== null) {
      await checkFile(picked.value, readExportFile);
    }
  });

  async function confirmRestore(dataExport: DataExport, mayDiscardTimer: boolean) {
    const onProgress = (progress: number) => setStep({ name: 'writing', progress });
    onProgress(0);
    const restored = await runAction(
      dispatch(restoreExport(dataExport, { mayDiscardTimer, onProgress })),
    );
    setStep(null);
    if (restored.ok) {
      const count = dataExport.orders.length;
      showSnackbar(t('dataExport.restore.finished', { count }));
    }
  }

  function renderStep(current: RestoreStep) {
    const closeSheet = () => setStep(null);
    switch (current.name) {
      case 'refused':
        return (
          <RefusalSheet
            error={current.error}
            onRecover={() => checkFile(current.file, recoverExportFile)}
            onRetry={startRestore}
            onClose={closeSheet}
          />
        );
      case 'confirming':
        return (
          <RestoreSheet
            dataExport={current.dataExport}
            onConfirm={mayDiscardTimer => confirmRestore(current.dataExport, mayDiscardTimer)}
            onClose={closeSheet}
          />
        );
      default:
        return (
          <ProgressSheet
            title={t(`dataExport.restore.${current.name}.title`)}
            message={t(`dataExport.restore.${current.name}.message`)}
            progress={current.progress}
          />
        );
    }
  }

  return { startRestore, restoreSheet: step && renderStep(step) };
}
