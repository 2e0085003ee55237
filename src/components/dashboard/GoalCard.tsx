import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDate, getMonth } from '@/domain/calendar';
import { goalSummaryQuery } from '@/lib/db/goals';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useTotalMask } from '@/lib/hooks/useTotalMask';
import { useToday } from '@/store/deviceStatus';
import { layout } from '@/theme/layout';

export function GoalCard(): ReactNode {
  const month = getMonth(useToday());
  const money = useMoneyFormat();
  const maskTotal = useTotalMask();
  const summary = useLiveQuery(goalSummaryQuery, { businessId: useBusiness().id, month });
  if (summary === undefined) return null;

  const { currentGoal, currentStreak } = summary;
  const formatTotal = (cents: number): string => maskTotal(money.formatShortAmount(cents));
  return (
    <TouchableCard onPress={() => router.navigate('/goals')}>
      <View style={layout.spreadRow}>
        <Text variant="row" color={currentGoal ? 'text' : 'brand'} style={layout.shrink}>
          {currentGoal
            ? `${formatTotal(currentGoal.earningsCents)} of ${formatTotal(currentGoal.targetCents)} goal`
            : `Set a goal for ${formatDate(month, 'month')}`}
        </Text>
        {currentStreak > 0 && (
          <View style={layout.row}>
            <Icon name="fire" size={16} color="notice" />
            <Text variant="control" color="notice">
              {currentStreak}-month streak
            </Text>
          </View>
        )}
      </View>
      {currentGoal && (
        <ProgressBar
          label="Goal progress"
          fraction={currentGoal.earningsCents / currentGoal.targetCents}
        />
      )}
    </TouchableCard>
  );
}
