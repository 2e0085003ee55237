import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import type { EntryType } from '@/domain/records';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  businessId: z.string().nullable().catch(null),
  areTotalsHidden: z.boolean().catch(false),
  isBackupSuggestionDismissed: z.boolean().catch(false),
  /** The last category used, keyed by `<businessId>:<entry type>`. */
  lastCategories: z.record(z.string(), z.string()).catch({}),
});

export type Preferences = z.output<typeof preferencesSchema>;

const DEFAULT_PREFERENCES = preferencesSchema.parse({});

// The store exists before the database that persists it, so `loadPreferences` supplies this.
let storage: StateStorage<Promise<void>> | undefined;

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    version: 1,
    skipHydration: true,
    merge: (storedState) => preferencesSchema.parse(storedState ?? {}),
    storage: createJSONStorage(() => ({
      getItem: (key) => storage?.getItem(key) ?? null,
      // A preference that cannot be written still applies until the app closes.
      setItem: (key, value) => storage?.setItem(key, value).catch(console.warn),
      removeItem: (key) => storage?.removeItem(key),
    })),
  }),
);

export async function loadPreferences(source: StateStorage<Promise<void>>): Promise<void> {
  storage = source;
  await usePreferences.persist.rehydrate();
}

export function updatePreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}

/** Resets the preferences that refer to an account's records. */
export function resetAccountPreferences(): void {
  updatePreferences({ ...DEFAULT_PREFERENCES, appearance: usePreferences.getState().appearance });
}

export function getLastCategory(businessId: string, type: EntryType): string | undefined {
  return usePreferences.getState().lastCategories[`${businessId}:${type}`];
}

export function setLastCategory(businessId: string, type: EntryType, category: string): void {
  const { lastCategories } = usePreferences.getState();
  updatePreferences({ lastCategories: { ...lastCategories, [`${businessId}:${type}`]: category } });
}
