import { useState, type ReactNode } from 'react';
import { EntryFilters, NO_FILTERS } from '@/components/entries/EntryFilters';
import { EntryList } from '@/components/entries/EntryList';

export default function EntriesScreen(): ReactNode {
  const [filters, setFilters] = useState(NO_FILTERS);
  return (
    <>
      <EntryFilters filters={filters} onChange={setFilters} />
      <EntryList filters={filters} onClearFilters={() => setFilters(NO_FILTERS)} />
    </>
  );
}
