import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/Screen';
import { updatePreferences, usePreferences } from '@/store/preferences';

/** Withholds a screen that consists of totals while the user keeps totals hidden. */
export function TotalsGate({ children }: PropsWithChildren): ReactNode {
  const areTotalsHidden = usePreferences((preferences) => preferences.areTotalsHidden);
  if (!areTotalsHidden) return children;
  return (
    <ScrollBody>
      <EmptyState
        icon="eye-off-outline"
        title="Your totals are hidden"
        message="Show them when no one is looking over your shoulder."
      >
        <Button label="Show totals" onPress={() => updatePreferences({ areTotalsHidden: false })} />
      </EmptyState>
    </ScrollBody>
  );
}
