import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../../components/common/LoadingState';
import { BottomSheet } from '../../../components/ui/sheets/BottomSheet';
import type { ImportReport, ImportSource } from '../../../domain/transfer/importFiles';
import { summarizeImport } from '../../../domain/transfer/importSummary';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRunAction } from '../../../hooks/useRunAction';
import { importSources, previewImport } from '../../../store/transfer/transferThunks';
import { ANIMATION_DURATION_MS } from '../../../theme/metrics';
import { sumBy } from '../../../utils/collections';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { ImportResultSheet } from './ImportResultSheet';

interface ImportSheetProps {
  /** Read once. Give the sheet a new `key` for other sources. */
  sources: readonly ImportSource[];
  onCancel(): void;
  /** Called after the user has seen the result. */
  onImported(orderIds: string[]): void;
}

/** From these sizes on, a preview can take half a second on a phone. */
const LARGE_FILE_COUNT = 20;
const LARGE_ENTRY_COUNT = 1_000;

function isLargeImport(sources: readonly ImportSource[]): boolean {
  const entryCount = sumBy(sources, ({ payload }) =>
    payload.ok ? payload.value.entries.length : 0,
  );
  return sources.length >= LARGE_FILE_COUNT || entryCount >= LARGE_ENTRY_COUNT;
}

/** Leads from the preview of `sources` through their import to its result. */
export function ImportSheet({ sources, onCancel, onImported }: ImportSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { showError, showSnackbar } = useFeedback();
  const [preview, setPreview] = useState<ImportReport | null>(null);
  const [result, setResult] = useState<ImportReport | null>(null);
  const isLarge = isLargeImport(sources);

  const loadPreview = useEffectEvent(() => {
    const report = dispatch(previewImport(sources));
    if (report.ok) {
      setPreview(report.value);
    } else {
      showError(report.error);
      onCancel();
    }
  });

  useEffect(() => {
    if (!isLarge) {
      return loadPreview();
    }
    // The preview blocks the thread, so the sheet with the spinner slides in first.
    const timeoutId = setTimeout(loadPreview, 2 * ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isLarge]);

  async function handleImport() {
    const imported = await runAction(dispatch(importSources(sources)));
    if (!imported.ok) {
      return;
    }
    const { orderIds, newOrderCount, updatedOrderCount } = summarizeImport(imported.value);
    const isSingleOrder = sources.length === 1 && newOrderCount + updatedOrderCount === 1;
    if (isSingleOrder) {
      showSnackbar(t(newOrderCount > 0 ? 'scan.result.orderImported' : 'scan.result.orderUpdated'));
      onImported(orderIds);
    } else {
      setResult(imported.value);
    }
  }

  const importer = useAsyncHandler(handleImport);

  // A write cannot be cancelled, and closing the sheet during it would hide its result.
  function handleCancel() {
    if (!importer.isPending) {
      onCancel();
    }
  }

  if (result) {
    const { orderIds } = summarizeImport(result);
    return <ImportResultSheet report={result} onClose={() => onImported(orderIds)} />;
  }
  if (preview) {
    return <ImportPreviewSheet report={preview} onImport={importer.run} onCancel={handleCancel} />;
  }
  return (
    <BottomSheet isVisible={isLarge} title={t('scan.checking')} onClose={onCancel}>
      <LoadingState />
    </BottomSheet>
  );
}
