import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { openNewEntry } from '@/components/entryForm/entryLinks';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatDate, getMonth } from '@/domain/calendar';
import { parseSearchTerms } from '@/domain/entrySearch';
import { filteredEntriesQuery, type FilteredEntry } from '@/lib/db/entries';
import { usePagedQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useTotalMask } from '@/lib/hooks/useTotalMask';
import { layout } from '@/theme/layout';
import type { FilterState } from './EntryFilters';
import { SwipeableEntryRow } from './SwipeableEntryRow';

interface EntryListProps {
  filters: FilterState;
  onClearFilters: () => void;
}

export function EntryList({ filters, onClearFilters }: EntryListProps): ReactNode {
  const { type, category, searchText } = filters;
  const searchTerms = parseSearchTerms(searchText, useMoneyFormat());
  const entries = usePagedQuery(filteredEntriesQuery, {
    businessId: useBusiness().id,
    type,
    category,
    searchTerms,
  });
  const isFiltered = type !== undefined || category !== undefined || searchTerms.length > 0;

  function renderEntry({ item, index }: { item: FilteredEntry; index: number }): ReactElement {
    const previousDate = entries.rows?.[index - 1]?.date ?? '';
    return (
      <View style={layout.stack}>
        {getMonth(previousDate) !== getMonth(item.date) && <MonthHeader entry={item} />}
        <SwipeableEntryRow entry={item} />
      </View>
    );
  }

  return (
    <GestureHandlerRootView style={layout.fill}>
      <PagedList
        {...entries}
        renderItem={renderEntry}
        testID="entry-list"
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="magnify"
              title="No matches"
              message="No entry fits this search and these filters."
            >
              <Button label="Clear filters" variant="outlined" onPress={onClearFilters} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="format-list-bulleted"
              title="No entries yet"
              message="Your sales and costs will be listed here, month by month."
            >
              <Button label="Log a sale" onPress={() => openNewEntry('earning')} />
            </EmptyState>
          )
        }
      />
    </GestureHandlerRootView>
  );
}

function MonthHeader({ entry }: { entry: FilteredEntry }): ReactNode {
  const money = useMoneyFormat();
  const maskTotal = useTotalMask();
  return (
    <SectionHeader title={formatDate(entry.date, 'monthAndYear')}>
      <Text variant="caption" color="muted">
        Net{' '}
        <Text variant="control" isNumeric testID="month-net">
          {maskTotal(money.formatAmount(entry.monthNetCents))}
        </Text>
      </Text>
    </SectionHeader>
  );
}
