import { useRef, useState } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent, ViewProps } from 'react-native';
import {
  encodeStroke,
  extendStroke,
  toViewBoxPoint,
  type Point,
} from '../../domain/signatures/signaturePath';

interface Gesture {
  /** Only the first finger draws, so a resting palm adds no lines. */
  touchId: string;
  /** The pad's position on the page. `locationX` is unreliable once a finger leaves the pad. */
  origin: Point;
  stroke: readonly Point[];
}

/** Turns touches into strokes. `activePath` is the unfinished stroke, in the stored form. */
export function useStrokeResponder(onStrokeEnd: (strokePath: string) => void) {
  const padWidth = useRef(0);
  const gesture = useRef<Gesture | null>(null);
  const [activePath, setActivePath] = useState('');

  function addPoint(current: Gesture, { pageX, pageY }: { pageX: number; pageY: number }) {
    const position = { x: pageX - current.origin.x, y: pageY - current.origin.y };
    const stroke = extendStroke(current.stroke, toViewBoxPoint(position, padWidth.current));
    gesture.current = { ...current, stroke };
    setActivePath(encodeStroke(stroke));
  }

  function startStroke({ nativeEvent }: GestureResponderEvent) {
    const { identifier, pageX, pageY, locationX, locationY } = nativeEvent;
    const origin = { x: pageX - locationX, y: pageY - locationY };
    addPoint({ touchId: identifier, origin, stroke: [] }, nativeEvent);
  }

  function continueStroke({ nativeEvent }: GestureResponderEvent) {
    const current = gesture.current;
    const touch = nativeEvent.changedTouches.find(
      ({ identifier }) => identifier === current?.touchId,
    );
    if (current && touch) {
      addPoint(current, touch);
    }
  }

  function finishStroke() {
    if (gesture.current) {
      onStrokeEnd(encodeStroke(gesture.current.stroke));
    }
    gesture.current = null;
    setActivePath('');
  }

  const responderProps: ViewProps = {
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      padWidth.current = nativeEvent.layout.width;
    },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startStroke,
    onResponderMove: continueStroke,
    onResponderRelease: finishStroke,
    onResponderTerminate: finishStroke,
  };

  return { activePath, responderProps };
}
