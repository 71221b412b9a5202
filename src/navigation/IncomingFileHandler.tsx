import { useEffect } from 'react';
import { useImportQueue } from '../components/import/useImportQueue';
import { useOpenSheetIds } from '../components/ui/sheets/SheetHost';
import { useAppDispatch } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { ImportSheet } from '../screens/modals/import/ImportSheet';
import { readImportSource } from '../store/transfer/fileThunks';
import { usePushOrder } from './usePushOrder';

/** Previews a file that another app opened, in a sheet above whatever the user was doing. */
export function IncomingFileHandler() {
  const dispatch = useAppDispatch();
  const pushOrder = usePushOrder();
  const { incomingFiles } = useServices();
  const { currentRequest, enqueueSources, finishRequest } = useImportQueue();
  const hasSheetBeneath = useOpenSheetIds().length > 1;

  useEffect(
    () =>
      incomingFiles.onFile(async file => enqueueSources([await dispatch(readImportSource(file))])),
    [incomingFiles, dispatch, enqueueSources],
  );

  // Another screen's sheet would stay above the pushed screen.
  function handleImported([orderId]: string[]) {
    finishRequest();
    if (orderId && !hasSheetBeneath) {
      pushOrder(orderId);
    }
  }

  if (!currentRequest) {
    return null;
  }
  return (
    <ImportSheet
      key={currentRequest.key}
      sources={currentRequest.sources}
      onCancel={finishRequest}
      onImported={handleImported}
    />
  );
}
