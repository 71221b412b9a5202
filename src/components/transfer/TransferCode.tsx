import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { printColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { LoadingState } from '../common/LoadingState';

/** Encoding blocks the JavaScript thread, so it waits for the screen's or sheet's transition. */
const DRAW_DELAY_MS = 350;
const SCREEN_MARGIN = 21;
const MAX_SHARE_OF_HEIGHT = 0.6;
const QUIET_ZONE_MODULE_COUNT = 4;
const BITS_PER_CHARACTER = 8;

interface TransferCodeProps {
  text: string;
  /** Names the picture for screen readers. */
  label: string;
  onShown(): void;
  onError(): void;
}

/** The library does not report its module count. The data bits alone give a lower estimate. */
function calculateQuietZone(text: string, size: number): number {
  const modulesPerSide = Math.sqrt(text.length * BITS_PER_CHARACTER);
  return Math.ceil((size / modulesPerSide) * QUIET_ZONE_MODULE_COUNT);
}

export function TransferCode({ text, label, onShown, onError }: TransferCodeProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(width - 2 * SCREEN_MARGIN, height * MAX_SHARE_OF_HEIGHT));
  const [isDrawn, setIsDrawn] = useState(false);
  // The library calls `onError` while it renders, when no state may be set.
  const hasFailed = useRef(false);
  const reportOutcome = useEffectEvent(() => (hasFailed.current ? onError() : onShown()));

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDrawn(true), DRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    if (isDrawn) {
      reportOutcome();
    }
  }, [isDrawn, text]);

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {isDrawn ? (
        <View accessible role="img" aria-label={label}>
          <QRCode
            value={text}
            size={size}
            ecl="L"
            quietZone={calculateQuietZone(text, size)}
            color={printColors.ink}
            backgroundColor={printColors.paper}
            onError={() => {
              hasFailed.current = true;
            }}
          />
        </View>
      ) : (
        <LoadingState message={t('handOut.drawing')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: spacing.sm, overflow: 'hidden' },
});
