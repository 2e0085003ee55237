import { useState, type ReactNode } from 'react';
import { SignInControl } from '@/components/account/SignInControl';
import { useSyncLabel, useSyncProblem, useSyncStatus } from '@/components/account/useSyncDisplay';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { RowContent } from '@/components/ui/ListRow';
import { WarningMessage } from '@/components/ui/Messages';
import { formatInstant } from '@/domain/calendar';
import type { Account } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { syncSummaryQuery, unsyncedCountsQuery } from '@/lib/db/syncQueries';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useToday } from '@/store/deviceStatus';
import { layout } from '@/theme/layout';
import { RejectedRecordsSheet } from './RejectedRecordsSheet';

export function AccountCard({ account }: { account: Account }): ReactNode {
  const { accountService } = useRuntime();
  const today = useToday();
  const status = useSyncStatus();
  const syncLabel = useSyncLabel();
  const problem = useSyncProblem();
  const lastSyncedAt = useLiveQuery(syncSummaryQuery)?.lastSyncedAt;
  const rejectedCount = useLiveQuery(unsyncedCountsQuery)?.rejectedCount ?? 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card style={layout.stack} testID="account-card">
      <RowContent
        icon="account-outline"
        title="Account"
        caption={account.contactEmail ?? 'No email was shared'}
      />
      {syncLabel && (
        <RowContent
          icon={syncLabel.icon}
          title={status === 'needsSignIn' ? 'Sync paused' : syncLabel.label}
          caption={
            lastSyncedAt ? `Last synced: ${formatInstant(lastSyncedAt, today)}` : 'Not synced yet'
          }
        />
      )}
      {problem && <WarningMessage text={problem} />}
      {rejectedCount > 0 && (
        <LinkButton
          label={`${formatCount(rejectedCount, 'record needs', 'records need')} attention`}
          icon="alert-outline"
          color="notice"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {status === 'needsSignIn' ? (
        <SignInControl label="Sign in again" />
      ) : (
        <Button label="Sync now" variant="outlined" onPress={() => void accountService.syncNow()} />
      )}
      {isSheetOpen && <RejectedRecordsSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
