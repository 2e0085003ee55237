import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GoalHistoryRow } from '@/components/goals/GoalHistoryRow';
import { GoalSummary } from '@/components/goals/GoalSummary';
import { TotalsGate } from '@/components/shell/TotalsGate';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getMonth } from '@/domain/calendar';
import { goalHistoryQuery } from '@/lib/db/goals';
import { usePagedQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness } from '@/lib/hooks/useSelection';
import { useToday } from '@/store/deviceStatus';
import { layout } from '@/theme/layout';

export default function GoalsScreen(): ReactNode {
  const month = getMonth(useToday());
  const history = usePagedQuery(goalHistoryQuery, { businessId: useBusiness().id });
  return (
    <TotalsGate>
      <PagedList
        {...history}
        initialNumToRender={6}
        keyExtractor={(goal) => goal.month}
        renderItem={({ item, index }) => (
          <GoalHistoryRow
            goal={item}
            nextGoalMonth={history.rows?.[index - 1]?.month ?? month}
            currentMonth={month}
          />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <GoalSummary month={month} />
            {Boolean(history.rows?.length) && <SectionHeader title="History" />}
          </View>
        }
      />
    </TotalsGate>
  );
}
