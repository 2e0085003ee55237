import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { STATE_NAMES } from '@/domain/stateTaxRates';
import { useBusiness } from '@/lib/hooks/useSelection';

export function ExportRow(): ReactNode {
  return (
    <ListRow
      icon="export-variant"
      title="Export"
      caption="CSV or PDF for your accountant"
      onPress={() => router.navigate('/export')}
    />
  );
}

export function TaxEstimateRow(): ReactNode {
  const { state } = useBusiness();
  return (
    <ListRow
      icon="calculator-variant-outline"
      title="Tax estimate"
      caption={STATE_NAMES.get(state ?? '') ?? 'What to set aside this year'}
      onPress={() => router.navigate('/tax')}
    />
  );
}
