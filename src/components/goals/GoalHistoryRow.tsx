import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/calendar';
import { isGoalMet, type GoalProgress } from '@/domain/goals';
import { useMoneyFormat } from '@/lib/hooks/useSelection';

const OUTCOMES = {
  met: { label: 'Met', icon: 'check', color: 'earning' },
  missed: { label: 'Missed', icon: 'close', color: 'muted' },
  open: { label: 'In progress', icon: 'progress-clock', color: 'brand' },
} as const;

interface GoalHistoryRowProps {
  goal: GoalProgress;
  currentMonth: string;
}

export function GoalHistoryRow({ goal, currentMonth }: GoalHistoryRowProps): ReactNode {
  const { formatShortAmount } = useMoneyFormat();
  const unmetOutcome = goal.month < currentMonth ? OUTCOMES.missed : OUTCOMES.open;
  const { label, icon, color } = isGoalMet(goal) ? OUTCOMES.met : unmetOutcome;
  return (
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
  );
}
