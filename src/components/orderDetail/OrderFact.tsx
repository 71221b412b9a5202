import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import type { FontWeight } from '../../theme/typography';
import { spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface OrderFactProps {
  icon: IconName;
  text: string;
  color?: ColorRole;
  weight?: FontWeight;
}

export function OrderFact({ icon, text, color, weight }: OrderFactProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <Text color={color} weight={weight} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
