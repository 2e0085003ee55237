import type { ReactNode } from 'react';
import { SignInControl } from '@/components/account/SignInControl';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatCount, formatEntryCount } from '@/domain/text';
import { recordCountsQuery } from '@/lib/db/syncQueries';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { layout } from '@/theme/layout';

export function GuestCard(): ReactNode {
  const counts = useLiveQuery(recordCountsQuery);
  const caption = counts
    ? `${formatCount(counts.businessCount, 'business', 'businesses')} and ${formatEntryCount(counts.entryCount)}, only on this phone`
    : 'Your records are only on this phone';
  return (
    <Card testID="guest-card" style={layout.stack}>
      <RowContent icon="cellphone" title="Guest" caption={caption} />
      <Text color="muted">
        If this phone is lost, they go with it. An account backs them up and keeps everything as it
        is.
      </Text>
      <SignInControl label="Create account" />
    </Card>
  );
}
