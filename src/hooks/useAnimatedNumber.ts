import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { ANIMATION_DURATION_MS } from '../theme/metrics';
import { useReducedMotion } from './useReducedMotion';

/** Returns a value that moves to each new `targetValue`, or jumps there under reduced motion. */
export function useAnimatedNumber(targetValue: number, initialValue = targetValue): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));
  const isAtTarget = useRef(isMotionReduced || initialValue === targetValue);

  useEffect(() => {
    if (isAtTarget.current || isMotionReduced) {
      isAtTarget.current = false;
      value.setValue(targetValue);
      return;
    }
    // The native driver cannot animate a width.
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, isMotionReduced]);

  return value;
}
