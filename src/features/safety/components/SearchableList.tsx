import { LegendList } from '@legendapp/list/react-native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../theme';

interface SearchableListProps<T> {
  searchLabel: string;
  items: T[];
  searchItems(items: T[], query: string): T[];
  getKey(item: T): string;
  renderItem(item: T): ReactElement;
  noMatchAction?: ButtonProps;
}

export function SearchableList<T>({
  searchLabel,
  items,
  searchItems,
  getKey,
  renderItem,
  noMatchAction,
}: SearchableListProps<T>) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchItems(items, query),
    [items, query, searchItems],
  );
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.fill}
    >
      <View style={styles.search}>
        <TextField
          label={searchLabel}
          isLabelHidden
          placeholder={searchLabel}
          icon={Search}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No matches"
          message="Check the spelling, or try fewer letters."
          action={noMatchAction}
        />
      ) : (
        <LegendList
          data={matches}
          keyExtractor={getKey}
          renderItem={({ item }) => (
            <View style={styles.row}>{renderItem(item)}</View>
          )}
          recycleItems
          estimatedItemSize={60}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.fill}
          contentContainerStyle={{
            paddingBottom: insets.bottom,
          }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { paddingHorizontal: spacing.lg },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
