import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Returns the keyboard's distance from the top of the window, or `null` while it is closed. */
export function useKeyboardTop(): number | null {
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    // Only iOS sends the `Will` events, and the caller can mount between the two phases.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => {
        Keyboard.scheduleLayoutAnimation(event);
        setTop(event.endCoordinates.screenY);
      }),
      Keyboard.addListener('keyboardDidShow', event => setTop(event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardWillHide', () => setTop(undefined)),
      Keyboard.addListener('keyboardDidHide', () => setTop(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // iOS reports 0 for a closed keyboard under "Prefer Cross-Fade Transitions".
  return top || null;
}
