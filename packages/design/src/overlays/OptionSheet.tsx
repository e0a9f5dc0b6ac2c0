import { foldText } from '@homnay/core';
import { SearchX } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, ListRow } from '../content';
import { TextField, type Option } from '../inputs';
import { RadioRow } from '../inputs/RadioGroup';
import { spacing } from '../tokens';
import { Sheet, type SheetProps } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  /** The checked option. Omit it for a menu of actions. */
  value?: Value | null;
  /** Called after `onClose`, once the sheet is gone. */
  onSelect: (value: Value) => void;
  search?: { label: string; emptyMessage: string };
}

type OptionSheetProps<Value> = OptionListProps<Value> &
  Omit<SheetProps, 'children' | 'onDismissed' | 'scroll'>;

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  search,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { closeThenRun, runPendingAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} scroll={false} onDismissed={runPendingAction}>
      <OptionList
        options={options}
        value={value}
        search={search}
        onSelect={selectedValue => closeThenRun(() => onSelect(selectedValue))}
      />
    </Sheet>
  );
}

function OptionList<Value>({
  options,
  value: selectedValue,
  onSelect,
  search,
}: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const terms = foldText(query).split(/\s+/);
  const matchingOptions = options.filter(({ label, description = '' }) => {
    const text = foldText(`${label} ${description}`);
    return terms.every(term => text.includes(term));
  });

  function renderOption({ value, label, description, icon }: Option<Value>): ReactElement {
    const rowProps = { icon, onPress: (): void => onSelect(value) };
    return selectedValue === undefined ? (
      <ListRow {...rowProps} title={label} subtitle={description} />
    ) : (
      <RadioRow
        {...rowProps}
        label={label}
        description={description}
        checked={value === selectedValue}
      />
    );
  }

  return (
    <View style={[styles.container, search && styles.searchable]}>
      {search && (
        <View style={styles.section}>
          <TextField
            label={search.label}
            hideLabel
            placeholder={search.label}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={search && <EmptyState icon={SearchX} title={search.emptyMessage} />}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  // A fixed height keeps the search field still while the matches change.
  searchable: { height: 520 },
  section: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
