import type { ReactNode } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { ErrorMessage } from '@/components/ui/Messages';
import { deleteRecord, restoreRecord } from '@/lib/db/localEdits';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { useSubmission } from '@/lib/hooks/useSubmission';
import { showSnackbar } from '@/store/snackbar';

interface DeleteButtonProps {
  kind: 'product' | 'material';
  record: { id: string; name: string };
  onDeleted: () => void;
}

export function DeleteButton({ kind, record, onDeleted }: DeleteButtonProps): ReactNode {
  const database = useDatabase();
  const { submitOperation, failureMessage } = useSubmission();

  async function deleteWithUndo(): Promise<void> {
    await deleteRecord(database, kind, record.id);
    showSnackbar(`Deleted ${record.name}`, () => restoreRecord(database, kind, record.id));
    onDeleted();
  }

  return (
    <>
      <LinkButton
        label={`Delete ${kind}`}
        icon="trash-can-outline"
        color="expense"
        onPress={() => submitOperation(deleteWithUndo)}
      />
      <ErrorMessage text={failureMessage} />
    </>
  );
}
