import type { ReactNode } from 'react';
import { SignInControl } from '@/components/account/SignInControl';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { RowContent } from '@/components/ui/ListRow';
import { formatEntryCount } from '@/domain/text';
import { recordCountsQuery } from '@/lib/db/syncQueries';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useAccount } from '@/lib/hooks/useSelection';
import { updatePreferences, usePreferences } from '@/store/preferences';

const MIN_ENTRY_COUNT = 20;

export function BackupSuggestion(): ReactNode {
  const isGuest = useAccount()?.isGuest;
  const isDismissed = usePreferences((preferences) => preferences.isBackupSuggestionDismissed);
  return isGuest && !isDismissed && <BackupCard />;
}

function BackupCard(): ReactNode {
  const entryCount = useLiveQuery(recordCountsQuery)?.entryCount ?? 0;
  if (entryCount < MIN_ENTRY_COUNT) return null;
  return (
    <Card>
      <RowContent
        icon="cloud-upload-outline"
        title="Back up your records"
        caption={`Your ${formatEntryCount(entryCount)} are only on this phone. An account keeps them if you lose it.`}
      />
      <SignInControl label="Create account" />
      <LinkButton
        label="Not now"
        onPress={() => updatePreferences({ isBackupSuggestionDismissed: true })}
      />
    </Card>
  );
}
