import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryForm } from '@/components/entryForm/EntryForm';
import { entryParametersSchema } from '@/components/entryForm/entryLinks';
import { NotFoundScreen } from '@/components/shell/MessageScreen';
import { TouchBlocker } from '@/components/shell/TouchBlocker';
import { entryFormQuery } from '@/lib/db/entryForm';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness } from '@/lib/hooks/useSelection';
import { useToday } from '@/store/deviceStatus';
import { useMarkEntryFormOpen } from '@/store/entryFormStatus';

export default function EntryScreen(): ReactNode {
  useMarkEntryFormOpen();
  const parameters = entryParametersSchema.parse(useLocalSearchParams());
  const data = useLiveQuery(entryFormQuery, {
    businessId: useBusiness().id,
    today: useToday(),
    entryId: parameters.id,
    productId: parameters.productId,
  });
  if (data === undefined) return null;
  if (parameters.id !== undefined && data.entry === null) return <NotFoundScreen />;
  // iOS presents this screen above the root layout and its TouchBlocker.
  return (
    <>
      <EntryForm key={data.entry?.id} data={data} parameters={parameters} />
      <TouchBlocker />
    </>
  );
}
