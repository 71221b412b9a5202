import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';
import { ANIMATION_DURATION_MS } from '../../../theme/metrics';

const CLOSE_DISTANCE = 72;

/** Follows a downward drag, and calls `onClose` when it is released beyond `CLOSE_DISTANCE`. */
export function useDragToClose(onClose: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  function getDistance(event: GestureResponderEvent): number {
    return Math.max(event.nativeEvent.pageY - startY.current, 0);
  }

  // `onClose` can leave the sheet open, to ask about unsaved changes.
  function returnToStart() {
    Animated.timing(dragOffset, {
      toValue: 0,
      duration: ANIMATION_DURATION_MS,
      useNativeDriver: false,
    }).start();
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => dragOffset.setValue(getDistance(event)),
    onResponderTerminate: returnToStart,
    onResponderRelease: event => {
      returnToStart();
      if (getDistance(event) > CLOSE_DISTANCE) {
        onClose();
      }
    },
  };

  return { dragOffset, dragHandlers };
}
