import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';
import { Figure } from './Figure';
import { Text } from './Text';

interface SummaryCardProps {
  caption: string;
  value: string;
  unit?: string;
  /** A line beneath the figure. */
  detail?: string;
  /** Shown beside the figure. */
  aside?: ReactNode;
  /** Shown beneath the figure. */
  children?: ReactNode;
}

export function SummaryCard({ caption, value, unit, detail, aside, children }: SummaryCardProps) {
  return (
    <Card hasCornerCircle>
      <View style={styles.figures}>
        <View style={styles.mainFigure}>
          <Text variant="caption">{caption}</Text>
          <Figure value={value} unit={unit} />
        </View>
        {aside}
      </View>

      {detail ? <Text variant="caption">{detail}</Text> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
  },
  mainFigure: { flexShrink: 1 },
});
