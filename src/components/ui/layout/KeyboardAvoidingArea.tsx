import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useKeyboardTop } from '../../../hooks/useKeyboardTop';

interface KeyboardAvoidingAreaProps {
  /** The empty height at the end of `children`, which the keyboard may cover. */
  bottomInset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps `children` above the keyboard. It has to start at the top of the window.
 *
 * `KeyboardAvoidingView` misses a keyboard that is already open, as when the focus moves from a
 * form to a field in a new sheet.
 */
export function KeyboardAvoidingArea({ bottomInset, style, children }: KeyboardAvoidingAreaProps) {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === null ? 0 : Math.max(height - bottomInset - keyboardTop, 0);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
