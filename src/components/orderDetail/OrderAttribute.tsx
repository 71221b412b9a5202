import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { FontWeight } from '../../theme/typography';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const LINE_HEIGHT = 21;

interface OrderAttributeProps {
  icon: IconName;
  text: string;
  color?: ColorRole;
  weight?: FontWeight;
}

export function OrderAttribute({ icon, text, color, weight }: OrderAttributeProps) {
  const firstLineHeight = LINE_HEIGHT * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <Text color={color} weight={weight} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1, lineHeight: LINE_HEIGHT },
});
