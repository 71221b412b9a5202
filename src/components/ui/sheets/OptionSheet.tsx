import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { normalizeSearchText } from '../../../utils/text';
import { SearchField } from '../fields/SearchField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { GroupedRow } from '../RowGroup';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
}

interface OptionSheetProps<Value extends OptionValue> extends OptionListProps<Value> {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose(): void;
}

function filterOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  query: string,
) {
  const searchText = normalizeSearchText(query.trim());
  if (searchText === '') {
    return options;
  }
  return options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(searchText),
  );
}

function OptionList<Value extends OptionValue>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = filterOptions(options, query);

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={matches}
        keyExtractor={option => String(option.value)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          <Text variant="description" isCentered style={styles.empty}>
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            isHighlighted={item.value === value}
          >
            <ListRow
              role="radio"
              aria-checked={item.value === value}
              title={item.label}
              subtitle={item.description}
              trailing={item.value === value && <Icon name="check-circle" color="primary" />}
              hasChevron={false}
              onPress={() => onSelect(item.value)}
            />
          </GroupedRow>
        )}
      />
    </>
  );
}

/** Picks one option, and closes itself. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function handleSelect(selectedValue: Value) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <OptionList options={options} value={value} onSelect={handleSelect} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  empty: { paddingVertical: spacing.xl },
});
