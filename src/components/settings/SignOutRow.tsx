import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import type { SignOutOutcome } from '@/lib/account/types';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useSubmission } from '@/lib/hooks/useSubmission';

export function SignOutRow(): ReactNode {
  const { accountService } = useRuntime();
  const { submitOperation, isRunning, failureMessage } = useSubmission();
  const [outcome, setOutcome] = useState<SignOutOutcome | null>(null);
  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        caption={
          isRunning ? 'Signing out…' : (failureMessage ?? 'Your records stay in your account')
        }
        onPress={() => submitOperation(async () => setOutcome(await accountService.signOut()))}
      />
      {outcome?.status === 'needsConfirmation' && (
        <ConfirmDialog
          title={`${formatCount(outcome.unsyncedCount, 'change is', 'changes are')} not backed up`}
          message="If you sign out now, your records stay hidden on this phone, and upload when you next sign in here."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => {
            setOutcome(null);
            submitOperation(outcome.confirmSignOut);
          }}
          onCancel={() => setOutcome(null)}
        />
      )}
    </>
  );
}
