import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

const MIN_TILE_WIDTH = 132;

interface FigureTilesProps {
  figures: readonly { label: string; value: string; isWarning?: boolean }[];
}

/** Two tiles per row, or one at a large text size. */
export function FigureTiles({ figures }: FigureTilesProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, isWarning }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={[
            styles.tile,
            {
              flexBasis: MIN_TILE_WIDTH * fontScale,
              backgroundColor: isWarning ? colors.warningContainer : colors.surfaceVariant,
            },
          ]}
        >
          <Text variant="title" color={isWarning ? 'warning' : 'heading'}>
            {value}
          </Text>
          <Text variant="caption" color={isWarning ? 'warning' : 'secondaryText'}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1, padding: spacing.md, borderRadius: radius.field },
});
