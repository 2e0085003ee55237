import { useState } from 'react';
import { DEFAULT_CATEGORIES } from '@/domain/categories';
import {
  createEmptyDraft,
  createPrefilledDraft,
  getSoldProduct,
  validateDraft,
  type DraftValidation,
  type EntryDraft,
} from '@/domain/entryDraft';
import type { MoneyFormat } from '@/domain/money';
import type { Entry, EntryType } from '@/domain/records';
import type { EntryFormData } from '@/lib/db/entryForm';
import { useDiscardGuard, type DiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { useEntryActions } from '@/lib/hooks/useEntryActions';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useSubmission } from '@/lib/hooks/useSubmission';
import { useToday } from '@/store/deviceStatus';
import { getLastCategory, setLastCategory } from '@/store/preferences';
import { dismissSnackbar, showSnackbar } from '@/store/snackbar';
import { blockDoubleTap } from '@/store/touchBlocking';
import type { EntryParameters } from './entryLinks';

export interface EntryFormState extends DraftValidation {
  draft: EntryDraft;
  /** The stored entry that saving replaces, or null for a new one. */
  editedEntry: Entry | null;
  failureMessage: string | undefined;
  guard: DiscardGuard;
  updateDraft: (applyChange: (draft: EntryDraft) => EntryDraft) => void;
  saveAndClose: () => void;
  saveAndAddAnother: () => void;
  duplicateEntry: () => void;
  deleteAndClose: () => void;
}

function createInitialDraft(
  { entry, product, categories }: EntryFormData,
  parameters: EntryParameters,
  businessId: string,
  money: MoneyFormat,
): EntryDraft {
  const getInitialCategory = (type: EntryType): string =>
    getLastCategory(businessId, type) ?? categories[type][0] ?? DEFAULT_CATEGORIES[type][0];
  const emptyDraft = createEmptyDraft(entry?.type ?? parameters.type, {
    earning: getInitialCategory('earning'),
    expense: getInitialCategory('expense'),
  });
  return createPrefilledDraft(emptyDraft, { ...(entry ?? parameters), product }, money);
}

export function useEntryForm(data: EntryFormData, parameters: EntryParameters): EntryFormState {
  const database = useDatabase();
  const businessId = useBusiness().id;
  const money = useMoneyFormat();
  const actions = useEntryActions();
  const { submitOperation, failureMessage } = useSubmission();

  const [savedDraft, setSavedDraft] = useState(() =>
    createInitialDraft(data, parameters, businessId, money),
  );
  const [draft, setDraft] = useState(savedDraft);
  // Chosen before the save, so that a repeated save writes the same entry and not a second one.
  const [entryId, setEntryId] = useState(() => data.entry?.id ?? database.generateId());
  const editedEntry = data.entry?.id === entryId ? data.entry : null;

  const { input, errors } = validateDraft(draft, money, useToday());
  const hasInput = editedEntry !== null || draft.amountText !== '' || draft.note !== '';
  const guard = useDiscardGuard(hasInput && JSON.stringify(draft) !== JSON.stringify(savedDraft));

  function updateDraft(applyChange: (draft: EntryDraft) => EntryDraft): void {
    dismissSnackbar();
    setDraft(applyChange);
  }

  function saveEntry(onSaved: () => void): void {
    if (input === null) return;
    submitOperation(async () => {
      const namedInput = { ...input, productName: getSoldProduct(draft)?.name ?? null };
      if (editedEntry) {
        await actions.updateEntry(editedEntry, namedInput);
      } else {
        await actions.createEntry(namedInput, entryId);
        setLastCategory(businessId, input.type, input.category);
      }
      onSaved();
    });
  }

  function startNextEntry(): void {
    const nextDraft = createEmptyDraft(draft.type, draft.categories, draft.date);
    setSavedDraft(nextDraft);
    setDraft(nextDraft);
    setEntryId(database.generateId());
  }

  return {
    draft,
    editedEntry,
    input,
    errors,
    failureMessage,
    guard,
    updateDraft,
    saveAndClose: () => saveEntry(guard.closeScreen),
    saveAndAddAnother: () => saveEntry(startNextEntry),
    duplicateEntry() {
      // A save button replaces Duplicate at the same position.
      blockDoubleTap();
      setDraft({ ...draft, date: null });
      setEntryId(database.generateId());
      showSnackbar('This is a copy, dated today. Save to add it.');
    },
    deleteAndClose() {
      if (editedEntry === null) return;
      submitOperation(async () => {
        await actions.deleteEntry({ ...editedEntry, productName: data.product?.name ?? null });
        guard.closeScreen();
      });
    },
  };
}
