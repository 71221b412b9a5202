import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface EntryAnnotationProps {
  icon: IconName;
  text: string;
  color?: ColorRole;
}

/** A line beneath an entry's times, such as its note. The entry's editor has the full text. */
export function EntryAnnotation({ icon, text, color }: EntryAnnotationProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
