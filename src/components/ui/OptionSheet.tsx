import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { matchesSearch } from '@/domain/text';
import type { Option } from './Chip';
import { OptionRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet, SheetSection } from './Sheet';
import { Text } from './Text';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>): ReactNode {
  return (
    <FlatList
      data={options}
      keyExtractor={(option) => option.label}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <OptionRow
          title={item.label}
          isSelected={item.value === value}
          onPress={() => onSelect(item.value)}
        />
      )}
    />
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  /** Adds a search field with this label. */
  searchLabel?: string;
  onClose: () => void;
}

/** A sheet that picks one option and then closes. */
export function OptionSheet<Value>({
  title,
  searchLabel,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter((option) => matchesSearch(option.label, searchText));
  return (
    <Sheet title={title} isFullHeight={searchLabel !== undefined} onClose={onClose}>
      {searchLabel !== undefined && (
        <SheetSection>
          <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
          {matchingOptions.length === 0 && (
            <Text color="muted">No matches. Check the spelling.</Text>
          )}
        </SheetSection>
      )}
      <OptionList
        options={matchingOptions}
        value={value}
        onSelect={(selectedValue) => {
          onSelect(selectedValue);
          onClose();
        }}
      />
    </Sheet>
  );
}
