import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, ChipGroup, type Option } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import type { EntryType } from '@/domain/records';
import { categoriesQuery } from '@/lib/db/totals';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness } from '@/lib/hooks/useSelection';
import { layout } from '@/theme/layout';
import { AddEntryButton } from './AddEntryButton';

export interface FilterState {
  searchText: string;
  type?: EntryType;
  category?: string;
}

export const NO_FILTERS: FilterState = { searchText: '' };

const TYPE_OPTIONS: Option<EntryType | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'earning', label: 'Earnings' },
  { value: 'expense', label: 'Expenses' },
];

interface EntryFiltersProps {
  filters: FilterState;
  onChange: (filters: FilterState) => void;
}

export function EntryFilters({ filters, onChange }: EntryFiltersProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={layout.toolbar}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchField
            label="Search entries"

            value={filters.searchText}
            onChangeText={(searchText) => onChange({ ...filters, searchText })}
          />
        </View>
        <AddEntryButton type={filters.type} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <ChipGroup
          options={TYPE_OPTIONS}
          value={filters.type}
          onChange={(type) => onChange({ ...filters, type })}
        >
          <Chip
            label={filters.category ?? 'Category'}
            isSelected={filters.category !== undefined}
            opensMenu
            onPress={() => setIsSheetOpen(true)}
          />
        </ChipGroup>
      </ScrollView>
      {isSheetOpen && (
        <CategoryFilterSheet
          filters={filters}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

function CategoryFilterSheet({
  filters,
  onChange,
  onClose,
}: EntryFiltersProps & { onClose: () => void }): ReactNode {
  const categories = useLiveQuery(categoriesQuery, useBusiness().id);
  if (categories === undefined) return null;
  const names = new Set(filters.type ? categories[filters.type] : Object.values(categories).flat());
  return (
    <OptionSheet<string | undefined>
      title="Category"
      searchLabel="Search categories"
      options={[
        { value: undefined, label: 'All categories' },
        ...[...names].map((name) => ({ value: name, label: name })),
      ]}
      value={filters.category}
      onSelect={(category) => onChange({ ...filters, category })}
      onClose={onClose}
    />
  );
}
