import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureRow, HeroFigure } from '@/components/ui/Figure';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/calendar';
import { isGoalMet, type GoalProgress } from '@/domain/goals';
import { formatCount } from '@/domain/text';
import { goalSummaryQuery } from '@/lib/db/goals';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { layout } from '@/theme/layout';
import { GoalSheet } from './GoalSheet';

export function GoalSummary({ month }: { month: string }): ReactNode {
  const summary = useLiveQuery(goalSummaryQuery, { businessId: useBusiness().id, month });
  const [isEditing, setIsEditing] = useState(false);
  if (summary === undefined) return null;
  const { currentGoal, currentStreak, longestStreak } = summary;

  return (
    <View style={layout.stack}>
      {currentGoal ? (
        <CurrentGoalCard goal={currentGoal} onEdit={() => setIsEditing(true)} />
      ) : (
        <EmptyState
          icon="flag-outline"
          title={`No goal for ${formatDate(month, 'month')} yet`}
          message="Choose how much you want to earn this month. Reach it month after month to build a streak."
        >
          <Button label="Set goal" onPress={() => setIsEditing(true)} />
        </EmptyState>
      )}
      <Card>
        <FigureRow
          figures={[
            {
              label: 'Current streak',
              text: formatCount(currentStreak, 'month'),
              testID: 'current-streak',
            },
            {
              label: 'Longest streak',
              text: formatCount(longestStreak, 'month'),
              testID: 'longest-streak',
            },
          ]}
        />
      </Card>
      {isEditing && (
        <GoalSheet month={month} goal={currentGoal} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

function CurrentGoalCard({ goal, onEdit }: { goal: GoalProgress; onEdit: () => void }): ReactNode {
  const { month, earningsCents, targetCents } = goal;
  const { formatAmount, formatShortAmount } = useMoneyFormat();
  return (
    <Card style={layout.stack}>
      <HeroFigure
        label={`Earned in ${formatDate(month, 'month')}`}
        text={formatAmount(earningsCents)}
      />
      <ProgressBar label="Goal progress" fraction={earningsCents / targetCents} />
      <Text color={isGoalMet(goal) ? 'earning' : 'muted'}>
        {isGoalMet(goal)
          ? `You met your ${formatShortAmount(targetCents)} goal.`
          : `${formatShortAmount(targetCents - earningsCents)} to go to your ${formatShortAmount(targetCents)} goal.`}
      </Text>
      <Button label="Change goal" variant="outlined" onPress={onEdit} />
    </Card>
  );
}
