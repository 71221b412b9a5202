import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card, type CardPressProps } from './Card';
import { Figure } from './Figure';
import { Icon } from './Icon';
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
  onPress?(): void;
}

export function SummaryCard({
  caption,
  value,
  unit,
  detail,
  aside,
  children,
  onPress,
}: SummaryCardProps) {
  const label = [caption, `${value} ${unit ?? ''}`.trim(), detail].filter(Boolean).join(', ');
  const pressProps: CardPressProps = onPress ? { onPress, label } : {};

  return (
    <Card hasCornerCircle {...pressProps}>
      <View style={styles.row}>
        <View style={styles.figures}>
          <View style={styles.mainFigure}>
            <Text variant="caption">{caption}</Text>
            <Figure value={value} unit={unit} />
          </View>
          {aside}
        </View>
        {onPress && <Icon name="chevron-right" />}
      </View>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
  },
  mainFigure: { flexShrink: 1 },
});
