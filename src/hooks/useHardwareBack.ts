import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while mounted. The component mounted last receives it. */
export function useHardwareBack(handler: () => void): void {
  // Subscribing again for each new `handler` would move this listener above later ones.
  const handlerRef = useRef(handler);

  useEffect(() => {
    handlerRef.current = handler;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlerRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
