import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { addMonths, formatDate } from '@/domain/calendar';
import { isGoalMet, type GoalProgress } from '@/domain/goals';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { layout } from '@/theme/layout';

const OUTCOMES = {
  met: { label: 'Met', icon: 'check', color: 'earning' },
  missed: { label: 'Missed', icon: 'close', color: 'muted' },
  open: { label: 'In progress', icon: 'progress-clock', color: 'brand' },
} as const;

interface GoalHistoryRowProps {
  goal: GoalProgress;
  /** The month of the next later goal, or the current month. */
  nextGoalMonth: string;
  currentMonth: string;
}

/** Names the months between two goals, which ended a streak. */
function formatGap(earlierMonth: string, laterMonth: string): string | null {
  const firstMonth = addMonths(earlierMonth, 1);
  const lastMonth = addMonths(laterMonth, -1);
  if (firstMonth > lastMonth) return null;
  const monthNames = [...new Set([firstMonth, lastMonth])].map((month) =>
    formatDate(month, 'monthAndYear'),
  );
  return `No goal for ${monthNames.join(' to ')}`;
}

export function GoalHistoryRow({
  goal,
  nextGoalMonth,
  currentMonth,
}: GoalHistoryRowProps): ReactNode {
  const { formatShortAmount } = useMoneyFormat();
  const unmetOutcome = goal.month < currentMonth ? OUTCOMES.missed : OUTCOMES.open;
  const { label, icon, color } = isGoalMet(goal) ? OUTCOMES.met : unmetOutcome;
  const gap = formatGap(goal.month, nextGoalMonth);
  return (
    <View style={layout.stack}>
      {gap && (
        <Text variant="caption" color="muted" style={layout.centeredText}>
          {gap}
        </Text>
      )}
      <Card accessible testID="goal-row">
        <RowContent
          icon={icon}
          title={formatDate(goal.month, 'monthAndYear')}
          caption={`${formatShortAmount(goal.earningsCents)} of ${formatShortAmount(goal.targetCents)}`}
          trailing={
            <Text variant="control" color={color}>
              {label}
            </Text>
          }
        />
      </Card>
    </View>
  );
}
