import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { Text } from '../Text';

export interface SheetHeadingProps {
  title: string;
  /** An uppercase line above the title. */
  overline?: string;
  message?: string;
}

/** Takes the screen reader's focus when it mounts. */
export function SheetHeading({ title, overline, message }: SheetHeadingProps) {
  const titleRef = useRef<View>(null);

  useEffect(() => {
    if (titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }, []);

  return (
    <View style={styles.heading}>
      {overline ? <Text variant="label">{overline}</Text> : null}
      <View ref={titleRef} accessible role="heading" tabIndex={-1} style={styles.title}>
        <Text variant={overline ? 'screenTitle' : 'title'}>{title}</Text>
      </View>
      {message ? <Text variant="description">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  title: { outlineWidth: 0, outlineStyle: 'solid' },
});
