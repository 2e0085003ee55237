import type { ReactNode } from 'react';
import { BackupSuggestion } from '@/components/dashboard/BackupSuggestion';
import { GoalCard } from '@/components/dashboard/GoalCard';
import { LatestEntries } from '@/components/dashboard/LatestEntries';
import { NetProfitCard } from '@/components/dashboard/NetProfitCard';
import { QuickSaleGrid } from '@/components/dashboard/QuickSaleGrid';
import { ScrollBody } from '@/components/ui/Screen';

// Whatever a sale can add or resize comes after the tiles, so that they never move.
export default function DashboardScreen(): ReactNode {
  return (
    <ScrollBody>
      <NetProfitCard />
      <QuickSaleGrid />
      <GoalCard />
      <BackupSuggestion />
      <LatestEntries />
    </ScrollBody>
  );
}
