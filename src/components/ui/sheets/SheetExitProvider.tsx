import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { ANIMATION_DURATION_MS } from '../../../theme/metrics';
import { SheetScrim, SheetSurface } from './SheetLayers';

/** Slides a panel out from `top`, its distance from the top of the window. */
export const SheetExitContext = createContext<((top: number) => void) | null>(null);

function ExitingSheet({ top }: { top: number }) {
  const { height } = useWindowDimensions();
  const openRatio = useAnimatedNumber(0, 1);
  const translateY = openRatio.interpolate({ inputRange: [0, 1], outputRange: [height, top] });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <SheetScrim opacity={openRatio} />
      <SheetSurface style={[styles.surface, { transform: [{ translateY }] }]} />
    </View>
  );
}

/**
 * Slides an empty panel out where a sheet was. The content goes at once, because the sheet's action
 * has often changed or deleted the records that it shows.
 */
export function SheetExitProvider({ children }: { children: ReactNode }) {
  const [exit, setExit] = useState<{ key: number; top: number } | null>(null);
  const startExit = useCallback(
    (top: number) => setExit(previous => ({ key: (previous?.key ?? 0) + 1, top })),
    [],
  );

  useEffect(() => {
    if (exit) {
      const timeoutId = setTimeout(() => setExit(null), ANIMATION_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [exit]);

  return (
    <SheetExitContext value={startExit}>
      {children}
      {exit && <ExitingSheet key={exit.key} top={exit.top} />}
    </SheetExitContext>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  surface: { flex: 1 },
});
