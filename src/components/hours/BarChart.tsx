import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const LABEL_HEIGHT = 18;
const MAX_LABEL_COUNT = 7;

export interface Bar {
  value: number;
  valueLabel: string;
  axisLabel: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The chart as text, for screen readers. */
  description: string;
}

function ChartLabel({ text }: { text: string }) {
  return (
    <View style={styles.labelSlot}>
      <Text variant="small" isCentered maxFontSizeMultiplier={1.15} style={styles.label}>
        {text}
      </Text>
    </View>
  );
}

/** Negative bars hang below the baseline. Of many bars, only the longest shows its value. */
export function BarChart({ bars, description }: BarChartProps) {
  const colors = useColors();
  const values = bars.map(bar => bar.value);
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);
  const longestIndex = values.indexOf(maxValue >= -minValue ? maxValue : minValue);
  const labelStep = Math.ceil(bars.length / MAX_LABEL_COUNT);

  function getBarHeight(value: number): number {
    const share = value === 0 ? 0 : Math.abs(value) / (maxValue - minValue);
    return Math.max(MIN_BAR_HEIGHT, share * PLOT_HEIGHT);
  }

  const upperHeight = getBarHeight(maxValue) + LABEL_HEIGHT;
  const lowerHeight = minValue < 0 ? getBarHeight(minValue) : 0;

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {bars.map(({ value, valueLabel, axisLabel }, index) => {
        const hasValueLabel = value !== 0 && (labelStep === 1 || index === longestIndex);
        const color = value < 0 ? colors.warningAccent : colors.accent;
        const fill = { backgroundColor: value === 0 ? colors.surfaceVariant : color };
        const bar = <View style={[styles.bar, fill, { height: getBarHeight(value) }]} />;
        return (
          <View key={index} style={styles.column}>
            <View style={[styles.upperPart, { height: upperHeight }]}>
              {hasValueLabel && <ChartLabel text={valueLabel} />}
              {value >= 0 && bar}
            </View>
            <View style={[styles.lowerPart, { height: lowerHeight }]}>{value < 0 && bar}</View>
            {index % labelStep === 0 && <ChartLabel text={axisLabel} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', paddingHorizontal: spacing.md },
  column: { flex: 1 },
  upperPart: { alignItems: 'center', justifyContent: 'flex-end' },
  lowerPart: { alignItems: 'center', marginBottom: 6 },
  bar: { width: '72%', maxWidth: 44, borderRadius: 7 },
  labelSlot: { height: LABEL_HEIGHT, alignItems: 'center', alignSelf: 'stretch' },
  // A label can be wider than its column.
  label: { position: 'absolute', width: 72 },
});
