import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import type { CameraViewProps } from '../../services/QrScanner';
import { printColors } from '../../theme/colors';
import { useOpenSheetIds } from '../ui/sheets/SheetHost';

interface CameraBackdropProps extends Omit<CameraViewProps, 'isActive'> {
  isPaused: boolean;
}

/** The camera image, darkened at the top so that the header stays readable over a bright scene. */
export function CameraBackdrop({ isPaused, ...cameraProps }: CameraBackdropProps) {
  const { CameraView } = useServices().qrScanner;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const hasOpenSheet = useOpenSheetIds().length > 0;

  return (
    <View style={styles.backdrop}>
      <CameraView
        {...cameraProps}
        isActive={isFocused && isAppActive && !hasOpenSheet && !isPaused}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="headerShade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.14" stopColor={printColors.ink} stopOpacity={0.65} />
            <Stop offset="0.28" stopColor={printColors.ink} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#headerShade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: printColors.ink },
});
