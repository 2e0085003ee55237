import { useState, type ReactNode } from 'react';
import type { Option } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { updatePreferences, usePreferences, type Preferences } from '@/store/preferences';

const APPEARANCE_OPTIONS: Option<Preferences['appearance']>[] = [
  { value: 'system', label: 'Match the phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow(): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        caption={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onSelect={(value) => updatePreferences({ appearance: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
