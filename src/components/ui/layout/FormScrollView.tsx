import { createContext, type ReactNode, useCallback, useMemo, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../../theme/metrics';

interface FieldScroller {
  /** Scrolls `field` into view. Of several fields passed in one render, the topmost wins. */
  revealField(field: View): void;
  /** Keeps `field` in view while the keyboard shrinks the viewport. */
  setFocusedField(field: View): void;
  clearFocusedField(field: View): void;
}

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

interface FormScrollViewProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

function measureField(field: View, content: View): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve => {
    field.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top: top - spacing.lg, bottom: top + height + spacing.lg }),
    );
  });
}

/** A scroll view that brings the first invalid field, and the focused one, into view. */
export function FormScrollView({ children, style, contentStyle }: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const focusedField = useRef<View | null>(null);
  const pendingFields = useRef<View[]>([]);

  const revealPendingFields = useCallback(async () => {
    const content = contentRef.current;
    // Before the first layout, the fields stay pending.
    if (!content || viewport.current.height === 0) {
      return;
    }
    const fields = pendingFields.current.splice(0);
    const bounds = await Promise.all(fields.map(field => measureField(field, content)));
    const [first] = bounds.sort((left, right) => left.top - right.top);
    if (first) {
      const { top, height } = viewport.current;
      const y = Math.min(first.top, Math.max(top, first.bottom - height));
      scrollRef.current?.scrollTo({ y: Math.max(y, 0) });
    }
  }, []);

  const scroller = useMemo<FieldScroller>(
    () => ({
      revealField(field) {
        pendingFields.current.push(field);
        Promise.resolve().then(revealPendingFields);
      },
      setFocusedField(field) {
        focusedField.current = field;
      },
      clearFocusedField(field) {
        if (focusedField.current === field) {
          focusedField.current = null;
        }
      },
    }),
    [revealPendingFields],
  );

  function handleLayout(event: LayoutChangeEvent) {
    viewport.current.height = event.nativeEvent.layout.height;
    if (focusedField.current) {
      pendingFields.current.push(focusedField.current);
    }
    revealPendingFields();
  }

  return (
    <ScrollView
      ref={scrollRef}
      style={style}
      contentContainerStyle={styles.grow}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onLayout={handleLayout}
      onScroll={event => {
        viewport.current.top = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <FieldScrollerContext value={scroller}>{children}</FieldScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
