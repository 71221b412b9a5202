import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const LABEL_HEIGHT = 18;
const LABEL_WIDTH = 72;
const MAX_LABEL_COUNT = 7;

/** A little over the mean, which leaves a gap between labels. */
const LABEL_CHARACTER_WIDTH = 7.2;

/** The largest scale at which a narrow phone has room for seven weekdays. */
const MAX_LABEL_SCALE = 1.5;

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

function ChartLabel({ text, scale }: { text: string; scale: number }) {
  return (
    <View style={[styles.labelSlot, { height: LABEL_HEIGHT * scale }]}>
      <Text
        variant="small"
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[styles.label, { width: LABEL_WIDTH * scale }]}
      >
        {text}
      </Text>
    </View>
  );
}

/** Negative bars hang below the baseline. Where values would collide, only the longest bar has one. */
export function BarChart({ bars, description }: BarChartProps) {
  const colors = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [plotWidth, setPlotWidth] = useState(windowWidth);
  const scale = Math.min(fontScale, MAX_LABEL_SCALE);
  const values = bars.map(bar => bar.value);
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);
  const longestIndex = values.indexOf(maxValue >= -minValue ? maxValue : minValue);

  /** Returns the number of columns that each of `labels` needs. */
  function getLabelStep(labels: readonly string[]): number {
    const maxLength = Math.max(...labels.map(label => label.length));
    const labelWidth = maxLength * LABEL_CHARACTER_WIDTH * scale;
    return Math.ceil(bars.length / Math.min(MAX_LABEL_COUNT, plotWidth / labelWidth));
  }

  function getBarHeight(value: number): number {
    const share = value === 0 ? 0 : Math.abs(value) / (maxValue - minValue);
    return Math.max(MIN_BAR_HEIGHT, share * PLOT_HEIGHT);
  }

  const axisLabelStep = getLabelStep(bars.map(bar => bar.axisLabel));
  const hasAllValueLabels = getLabelStep(bars.map(bar => bar.valueLabel)) === 1;
  const upperHeight = getBarHeight(maxValue) + LABEL_HEIGHT * scale;
  const lowerHeight = minValue < 0 ? getBarHeight(minValue) : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.chart, { marginHorizontal: spacing.md * scale }]}
      onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
    >
      {bars.map(({ value, valueLabel, axisLabel }, index) => {
        const hasValueLabel = value !== 0 && (hasAllValueLabels || index === longestIndex);
        const color = value < 0 ? colors.warningAccent : colors.accent;
        const fill = { backgroundColor: value === 0 ? colors.surfaceVariant : color };
        const bar = <View style={[styles.bar, fill, { height: getBarHeight(value) }]} />;
        return (
          <View key={index} style={styles.column}>
            <View style={[styles.upperPart, { height: upperHeight }]}>
              {hasValueLabel && <ChartLabel text={valueLabel} scale={scale} />}
              {value >= 0 && bar}
            </View>
            <View style={[styles.lowerPart, { height: lowerHeight }]}>{value < 0 && bar}</View>
            {index % axisLabelStep === 0 && <ChartLabel text={axisLabel} scale={scale} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1 },
  upperPart: { alignItems: 'center', justifyContent: 'flex-end' },
  lowerPart: { alignItems: 'center', marginBottom: 6 },
  bar: { width: '72%', maxWidth: 44, borderRadius: 7 },
  labelSlot: { alignItems: 'center', alignSelf: 'stretch' },
  // A label can be wider than its column.
  label: { position: 'absolute' },
});
