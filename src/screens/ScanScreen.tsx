import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportQueue } from '../components/import/useImportQueue';
import { CameraBackdrop } from '../components/scan/CameraBackdrop';
import { CameraNotice } from '../components/scan/CameraNotice';
import { useCameraAccess } from '../components/scan/useCameraAccess';
import { Viewfinder } from '../components/scan/Viewfinder';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/layout/Screen';
import { parseTransferPayload } from '../domain/transferPayload';
import { useAppDispatch } from '../hooks/useAppStore';
import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { useRunAction } from '../hooks/useRunAction';
import { pickImportSources } from '../store/transfer/fileThunks';
import type { RootScreenProps } from '../types/navigation';
import { ImportSheet } from './modals/import/ImportSheet';

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const shouldPickFiles = route.params?.shouldPickFiles ?? false;
  const camera = useCameraAccess({ isRequested: !shouldPickFiles });
  const { currentRequest, enqueueSources, finishRequest } = useImportQueue();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera reports a code on every frame, and it is usually still in view after its sheet.
  const seenCodes = useRef(new Set<string>());
  const [hasSeenCode, setHasSeenCode] = useState(false);
  const isCameraShown = camera.status === 'granted';

  const picker = useAsyncHandler(async () => {
    const sources = await runAction(dispatch(pickImportSources()));
    if (sources.ok && sources.value.length > 0) {
      enqueueSources(sources.value);
    }
  });
  const pickFiles = useEffectEvent(picker.run);

  useEffect(() => {
    if (shouldPickFiles) {
      pickFiles();
    }
  }, [shouldPickFiles]);

  function handleCodeScanned(text: string) {
    if (!seenCodes.current.has(text)) {
      seenCodes.current.add(text);
      setHasSeenCode(true);
      enqueueSources([{ fileName: null, payload: parseTransferPayload(text) }]);
    }
  }

  function handleScanAgain() {
    seenCodes.current.clear();
    setHasSeenCode(false);
  }

  function handleImported([orderId, ...otherOrderIds]: string[]) {
    finishRequest();
    if (orderId && otherOrderIds.length === 0) {
      navigation.replace('OrderDetail', { orderId });
    } else {
      navigation.popTo('Tabs', { screen: 'Orders' });
    }
  }

  return (
    <Screen
      title={t('scan.title')}
      leading="close"
      headerAction={
        isCameraShown &&
        hasTorch && (
          <IconButton
            label={t(isTorchOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
            icon="flashlight"
            color="inverseHeading"
            tone={isTorchOn ? 'inverseAccent' : undefined}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      backdrop={
        isCameraShown && (
          <CameraBackdrop
            isPaused={picker.isPending}
            isTorchOn={isTorchOn}
            onStarted={started => setHasTorch(started.hasTorch)}
            onCodeScanned={handleCodeScanned}
            onUnavailable={camera.reportUnavailable}
          />
        )
      }
      isFooterPlain={isCameraShown}
      footer={
        <Button
          label={t('scan.chooseFile')}
          icon="file-import-outline"
          variant={isCameraShown ? 'outline' : 'primary'}
          isBusy={picker.isPending}
          onPress={picker.run}
        />
      }
    >
      {camera.status === 'granted' ? (
        <Viewfinder onScanAgain={hasSeenCode ? handleScanAgain : undefined} />
      ) : (
        <CameraNotice status={camera.status} onRequestCamera={camera.requestCamera} />
      )}
      {currentRequest && (
        <ImportSheet
          key={currentRequest.key}
          sources={currentRequest.sources}
          onCancel={finishRequest}
          onImported={handleImported}
        />
      )}
    </Screen>
  );
}
