import { usePreferences } from '@/store/preferences';

/** Returns a function that masks a formatted total while the user keeps totals hidden. */
export function useTotalMask(): (text: string) => string {
  const areTotalsHidden = usePreferences((preferences) => preferences.areTotalsHidden);
  return (text) => (areTotalsHidden ? '••••' : text);
}
