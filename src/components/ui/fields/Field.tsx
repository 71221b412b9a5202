import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { FieldScrollerContext } from '../layout/FormScrollView';
import { Text } from '../Text';
import { FieldError, type FieldErrorValue } from './FieldError';

export interface FieldProps {
  label: string;
  error?: FieldErrorValue;
  /** Shown beneath the control while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, hint and error around a control. */
export function Field({ label, error, hint, style, isFocused, children }: FieldLayoutProps) {
  const scroller = useContext(FieldScrollerContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (error && viewRef.current) {
      scroller?.revealField(viewRef.current);
    }
  }, [error, scroller]);

  useEffect(() => {
    const field = viewRef.current;
    if (isFocused && field && scroller) {
      scroller.setFocusedField(field);
      scroller.revealField(field);
      return () => scroller.clearFocusedField(field);
    }
  }, [isFocused, scroller]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
