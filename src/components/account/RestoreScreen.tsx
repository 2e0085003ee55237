import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { RestoreProgressCard, TransferSummary } from './TransferSummary';
import { useSyncProblem } from './useSyncDisplay';

interface RestoreScreenProps {
  hasBusiness: boolean;
  onContinue: () => void;
}

export function RestoreScreen({ hasBusiness, onContinue }: RestoreScreenProps): ReactNode {
  // A lost signal must not keep the user from selling.
  const isStalled = useSyncProblem() !== undefined;
  return (
    <Screen footer={(hasBusiness || isStalled) && <Button label="Continue" onPress={onContinue} />}>
      <ScrollBody>
        <TransferSummary icon="cloud-download-outline" title="Getting your records.">
          <RestoreProgressCard />
        </TransferSummary>
      </ScrollBody>
    </Screen>
  );
}
