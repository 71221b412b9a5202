import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import type { JobSheetItem } from './jobSheetItems';
import { JobSheetRow } from './JobSheetRow';

interface JobSheetListProps {
  items: readonly JobSheetItem[];
  /** Shown above the rows. */
  children: ReactNode;
}

export function JobSheetList({ items, children }: JobSheetListProps) {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <JobSheetRow item={item} />}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      initialNumToRender={20}
      windowSize={5}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
});
