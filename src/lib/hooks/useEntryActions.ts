import type { EntryInput } from '@/domain/entryDraft';
import { formatEntryTitle, type EntryTitleFields } from '@/domain/entryTitle';
import type { Entry, RecordFields } from '@/domain/records';
import { restoreBusinessesWithPendingEntries } from '@/lib/db/businessRestoration';
import { deleteRecord, restoreRecord, saveRecord } from '@/lib/db/localEdits';
import { showSnackbar } from '@/store/snackbar';
import { useRuntime } from './useRuntime';
import { useBusiness, useMoneyFormat } from './useSelection';

type NamedInput = EntryInput & EntryTitleFields;

/** Each action resolves once it is committed, and then confirms with a message that offers Undo. */
interface EntryActions {
  createEntry: (input: NamedInput, id?: string) => Promise<void>;
  updateEntry: (previous: Entry, input: NamedInput) => Promise<void>;
  deleteEntry: (entry: Entry & EntryTitleFields) => Promise<void>;
}

export function useEntryActions(): EntryActions {
  const { database, services, queryClient } = useRuntime();
  const { id: businessId, deletedAt: businessDeletedAt } = useBusiness();
  const money = useMoneyFormat();

  async function saveEntry(fields: RecordFields<'entry'>, id: string): Promise<void> {
    await saveRecord(database, 'entry', fields, id);
    if (businessDeletedAt === null) return;
    // Another device deleted the business. Screens must see it restored before the form closes.
    await database.write(['business'], (sql) =>
      restoreBusinessesWithPendingEntries(sql, database.getCurrentTime()),
    );
    await queryClient.refetchQueries();
  }

  function confirmChange(
    verb: string,
    entry: NamedInput,
    undoChange: () => Promise<unknown>,
  ): void {
    services.playHapticTick();
    const amount = money.formatAmount(entry.amountCents);
    showSnackbar(`${verb} ${formatEntryTitle(entry)}, ${amount}`, undoChange);
  }

  return {
    async createEntry(input, chosenId) {
      const id = chosenId ?? database.generateId();
      const createdAt = database.getCurrentTime().toISOString();
      await saveEntry({ ...input, businessId, createdAt }, id);
      confirmChange('Saved', input, () => deleteRecord(database, 'entry', id));
    },
    async updateEntry(previous, input) {
      await saveEntry({ ...previous, ...input }, previous.id);
      confirmChange('Saved', input, () => saveEntry(previous, previous.id));
    },
    async deleteEntry(entry) {
      await deleteRecord(database, 'entry', entry.id);
      confirmChange('Deleted', entry, () => restoreRecord(database, 'entry', entry.id));
    },
  };
}
