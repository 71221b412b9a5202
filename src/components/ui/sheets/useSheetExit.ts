import { useLayoutEffect, useRef } from 'react';
import type { Animated, LayoutChangeEvent } from 'react-native';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { SheetExitContext } from './SheetExitProvider';

/** Slides the panel out when the caller unmounts. Returns the panel's `onLayout`. */
export function useSheetExit(dragOffset: Animated.Value) {
  const startExit = useRequiredContext(SheetExitContext, 'SheetExitContext');
  const panelTop = useRef<number | null>(null);

  useLayoutEffect(
    () => () =>
      dragOffset.stopAnimation(offset => {
        if (panelTop.current !== null) {
          startExit(panelTop.current + offset);
        }
      }),
    [dragOffset, startExit],
  );

  return (event: LayoutChangeEvent) => {
    panelTop.current = event.nativeEvent.layout.y;
  };
}
