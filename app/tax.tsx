import { useState, type ReactNode } from 'react';
import { StateField } from '@/components/business/RegionFields';
import { TaxBreakdown } from '@/components/reports/TaxBreakdown';
import { ChipGroup } from '@/components/ui/Chip';
import { WarningMessage } from '@/components/ui/Messages';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getYear } from '@/domain/calendar';
import { listTaxYears } from '@/domain/tax';
import { saveRecord } from '@/lib/db/localEdits';
import { entryDateRangeQuery } from '@/lib/db/totals';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { useBusiness } from '@/lib/hooks/useSelection';
import { reportWriteFailure } from '@/lib/hooks/useSubmission';
import { useToday } from '@/store/deviceStatus';

export default function TaxScreen(): ReactNode {
  const database = useDatabase();
  const business = useBusiness();
  const today = useToday();
  const [year, setYear] = useState(getYear(today));
  const firstEntryDate = useLiveQuery(entryDateRangeQuery, business.id)?.startDate ?? today;
  const years = listTaxYears(getYear(firstEntryDate), getYear(today));

  function saveState(state: string | null): void {
    saveRecord(database, 'business', { ...business, state }, business.id).catch(reportWriteFailure);
  }

  return (
    <Screen header={<ScreenHeader title="Tax estimate" />}>
      <ScrollBody>
        <ChipGroup
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setYear}
        />
        <StateField value={business.state} onChange={saveState} />
        {business.state === null && <WarningMessage text="Pick your state to include state tax." />}
        <TaxBreakdown year={year} />
      </ScrollBody>
    </Screen>
  );
}
