import { useState, type ReactNode } from 'react';
import { AnalyticsReport } from '@/components/analytics/AnalyticsReport';
import { TotalsGate } from '@/components/shell/TotalsGate';
import { ChipGroup } from '@/components/ui/Chip';
import { ScrollBody } from '@/components/ui/Screen';
import { ANALYTICS_RANGE_NAMES, type AnalyticsRangeName } from '@/domain/analytics';
import { layout } from '@/theme/layout';

const RANGE_OPTIONS = ANALYTICS_RANGE_NAMES.map((name) => ({ value: name, label: name }));

export default function AnalyticsScreen(): ReactNode {
  const [rangeName, setRangeName] = useState<AnalyticsRangeName>('6M');
  return (
    <TotalsGate>
      <ScrollBody>
        <ChipGroup
          options={RANGE_OPTIONS}
          value={rangeName}
          onChange={setRangeName}
          chipStyle={layout.grow}
        />
        <AnalyticsReport rangeName={rangeName} />
      </ScrollBody>
    </TotalsGate>
  );
}
