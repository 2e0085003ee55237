import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryRow } from '@/components/entries/EntryRow';
import { openEntry, openNewEntry } from '@/components/entryForm/entryLinks';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { entriesQuery } from '@/lib/db/entries';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness } from '@/lib/hooks/useSelection';

const LATEST_ENTRY_COUNT = 5;

export function LatestEntries(): ReactNode {
  const entries = useLiveQuery(entriesQuery, {
    businessId: useBusiness().id,
    limit: LATEST_ENTRY_COUNT,
    offset: 0,
  });
  if (entries === undefined) return null;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="tag-outline"
        title="Log your first sale"
        message="Your profit updates the moment you save it."
      >
        <Button label="Log a sale" variant="outlined" onPress={() => openNewEntry('earning')} />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeader title="Latest entries">
        <LinkButton label="See all" onPress={() => router.navigate('/entries')} />
      </SectionHeader>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onOpen={openEntry} />
      ))}
    </>
  );
}
