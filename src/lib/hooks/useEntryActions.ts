import type { EntryInput } from '@/domain/entryDraft';
import { formatEntryTitle, type EntryTitleFields } from '@/domain/entryTitle';
import type { Entry } from '@/domain/records';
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
  const { database, services } = useRuntime();
  const businessId = useBusiness().id;
  const money = useMoneyFormat();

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
    async createEntry(input, id) {
      const createdAt = database.getCurrentTime().toISOString();
      const entry = await saveRecord(database, 'entry', { ...input, businessId, createdAt }, id);
      confirmChange('Saved', input, () => deleteRecord(database, 'entry', entry.id));
    },
    async updateEntry(previous, input) {
      await saveRecord(database, 'entry', { ...previous, ...input }, previous.id);
      confirmChange('Saved', input, () => saveRecord(database, 'entry', previous, previous.id));
    },
    async deleteEntry(entry) {
      await deleteRecord(database, 'entry', entry.id);
      confirmChange('Deleted', entry, () => restoreRecord(database, 'entry', entry.id));
    },
  };
}
