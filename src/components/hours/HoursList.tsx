import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { GroupedRow } from '../ui/RowGroup';

/** A heading and a card of rows. Nothing is formatted until it scrolls into view. */
export interface HoursSection {
  key: string;
  /** One item per row. */
  data: readonly unknown[];
  renderHeader(): ReactNode;
  renderRow(index: number): ReactNode;
}

interface HoursListProps {
  sections: readonly HoursSection[];
  header: ReactNode;
  emptyState: ReactElement | null;
}

export function HoursList({ sections, header, emptyState }: HoursListProps) {
  return (
    <SectionList<unknown, HoursSection>
      sections={sections}
      keyExtractor={(_item, index) => String(index)}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>{section.renderHeader()}</View>
      )}
      renderItem={({ section, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1}>
          {section.renderRow(index)}
        </GroupedRow>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  sectionHeader: { marginTop: spacing.md, marginBottom: spacing.sm },
  header: { gap: spacing.md, paddingTop: 6 },
});
