import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorMessage, ProgressMessage } from '@/components/ui/Messages';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useSubmission } from '@/lib/hooks/useSubmission';
import { showSnackbar } from '@/store/snackbar';

interface DeletionRowProps {
  title: string;
  caption: string;
  warning: string;
  confirmLabel: string;
  successMessage: string;
  /** Resolves to the reason that nothing was deleted, or to undefined on success. */
  deleteData: () => Promise<string | undefined>;
}

function DeletionRow({
  title,
  caption,
  warning,
  confirmLabel,
  successMessage,
  deleteData,
}: DeletionRowProps): ReactNode {
  const { submitOperation, isRunning, failureMessage } = useSubmission();
  const [isConfirming, setIsConfirming] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function runDeletion(): Promise<void> {
    const reason = await deleteData();
    setRefusal(reason);
    if (reason === undefined) showSnackbar(successMessage);
  }

  function openDialog(): void {
    setRefusal(undefined);
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow icon="trash-can-outline" title={title} caption={caption} onPress={openDialog} />
      {isConfirming && (
        <ConfirmDialog
          title={`${title}?`}
          message={warning}
          confirmLabel={confirmLabel}
          onConfirm={() => submitOperation(runDeletion)}
          // A deletion in progress cannot be cancelled, so the dialog stays until it ends.
          onCancel={() => setIsConfirming(isRunning)}
        >
          {isRunning ? (
            <ProgressMessage text="Deleting…" />
          ) : (
            <ErrorMessage text={failureMessage ?? refusal} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

export function EraseRecordsRow(): ReactNode {
  const { accountService } = useRuntime();
  return (
    <DeletionRow
      title="Erase all records"
      caption="Start over on this phone"
      warning="Every business, entry and product on this phone will be erased. There is no backup, so this can’t be undone."
      confirmLabel="Erase everything"
      successMessage="Your records were erased."
      deleteData={() => accountService.eraseGuestRecords().then(() => undefined)}
    />
  );
}

const DELETE_ACCOUNT_REFUSALS = {
  deleted: undefined,
  offline: 'You need a connection to delete your account. Nothing was deleted.',
  unreachable:
    'The server didn’t confirm it, so nothing was removed from this phone. Check your connection and try again.',
  needsSignIn: 'Sign in again first, then delete your account.',
};

export function DeleteAccountRow(): ReactNode {
  const { accountService } = useRuntime();
  return (
    <DeletionRow
      title="Delete account"
      caption="Remove your account and all its records"
      warning="Your account and all its records will be removed from the backup and from this phone. This can’t be undone."
      confirmLabel="Delete everything"
      successMessage="Your account was deleted."
      deleteData={async () =>
        DELETE_ACCOUNT_REFUSALS[(await accountService.deleteAccount()).status]
      }
    />
  );
}
