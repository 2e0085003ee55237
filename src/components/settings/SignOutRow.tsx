import { useState, type ReactNode } from 'react';
import { useSyncProblem, useSyncStatus } from '@/components/account/useSyncDisplay';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { unsyncedCountsQuery } from '@/lib/db/syncQueries';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useSubmission } from '@/lib/hooks/useSubmission';
import { dismissSnackbar } from '@/store/snackbar';

interface SignOutQuestion {
  title: string;
  message: string;
  confirmSignOut: () => Promise<void>;
}

export function SignOutRow(): ReactNode {
  const { accountService } = useRuntime();
  const { submitOperation, isRunning, failureMessage } = useSubmission();
  const [question, setQuestion] = useState<SignOutQuestion | null>(null);
  const isStalled = useSyncProblem() !== undefined;
  const isFullySynced = useLiveQuery(unsyncedCountsQuery)?.unsyncedCount === 0;
  const deletionWarning =
    useSyncStatus() === 'needsSignIn'
      ? ' If the account was deleted on another phone, they won’t come back, so export them first.'
      : '';

  async function signOut(): Promise<void> {
    dismissSnackbar();
    const outcome = await accountService.signOut();
    if (outcome.status !== 'needsConfirmation') return;
    setQuestion({
      title: `${formatCount(outcome.unsyncedCount, 'change is', 'changes are')} not backed up`,
      message:
        'If you sign out now, your records stay hidden on this phone, and upload when you next sign in here.',
      confirmSignOut: outcome.confirmSignOut,
    });
  }

  function requestSignOut(): void {
    if (!isStalled || !isFullySynced) return submitOperation(signOut);
    setQuestion({
      title: 'Your backup can’t be reached right now',
      message:
        'If you sign out, your records leave this phone until you are able to sign in again.',
      confirmSignOut: signOut,
    });
  }

  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        caption={
          isRunning ? 'Signing out…' : (failureMessage ?? 'Your records stay in your account')
        }
        onPress={requestSignOut}
      />
      {question && (
        <ConfirmDialog
          title={question.title}
          message={question.message + deletionWarning}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => {
            setQuestion(null);
            submitOperation(question.confirmSignOut);
          }}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
}
