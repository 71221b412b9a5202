import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { IsOnSurfaceContext } from './Card';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  /** Tints the row, for a total. */
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One row of a card. In a virtualised list, consecutive rows read as one card. */
export function GroupedRow({ isFirst, isLast, isHighlighted, children }: GroupedRowProps) {
  const colors = useColors();
  const backgroundColor = isHighlighted ? colors.successContainer : colors.surface;
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor, borderColor: colors.border },
      ]}
    >
      <IsOnSurfaceContext value={true}>{children}</IsOnSurfaceContext>
    </View>
  );
}

interface RowGroupProps {
  children: ReactNode;
  /** Tints the last row. */
  hasTotalRow?: boolean;
}

/** A card of rows with dividers, for a short list. Each direct child is one row. */
export function RowGroup({ children, hasTotalRow }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  const lastIndex = rows.length - 1;
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === lastIndex}
          isHighlighted={hasTotalRow && index === lastIndex}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
