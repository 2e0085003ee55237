import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge, type IconName } from '@/components/ui/Icon';
import { WarningMessage } from '@/components/ui/Messages';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/text';
import { restoreProgressQuery } from '@/lib/db/syncQueries';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useAccount } from '@/lib/hooks/useSelection';
import { layout } from '@/theme/layout';
import { CONTROL_FONT_SCALE_LIMIT, SPACING } from '@/theme/tokens';
import { SignInControl } from './SignInControl';
import { useSyncProblem, useSyncStatus } from './useSyncDisplay';

interface TransferSummaryProps extends PropsWithChildren {
  icon: IconName;
  title: string;
}

/** The top of the upload and restore screens. `children` are their progress cards. */
export function TransferSummary({ icon, title, children }: TransferSummaryProps): ReactNode {
  const { accountService } = useRuntime();
  const contactEmail = useAccount()?.contactEmail;
  const status = useSyncStatus();
  const problem = useSyncProblem();
  return (
    <View style={[layout.stack, styles.summary]}>
      <IconBadge name={icon} size={64} />
      <View aria-live="polite">
        <Text variant="headline" role="heading" maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}>
          {title}
        </Text>
      </View>
      <Text color="muted">{contactEmail ? `Signed in as ${contactEmail}` : 'Signed in'}</Text>
      {children}
      {problem && <WarningMessage text={problem} />}
      {status === 'failed' && (
        <Button
          label="Try again"
          variant="outlined"
          onPress={() => void accountService.syncNow()}
        />
      )}
      {status === 'needsSignIn' && <SignInControl label="Sign in again" />}
    </View>
  );
}

interface ProgressCardProps {
  title: string;
  completedCount: number;
  /** Null while unknown. */
  totalCount: number | null;
}

export function ProgressCard({ title, completedCount, totalCount }: ProgressCardProps): ReactNode {
  return (
    <Card>
      <View style={layout.spreadRow}>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="muted" isNumeric>
          {totalCount === null
            ? 'Starting…'
            : `${completedCount.toLocaleString('en-US')} of ${formatCount(totalCount, 'record')}`}
        </Text>
      </View>
      <ProgressBar label={title} fraction={totalCount ? completedCount / totalCount : 0} />
    </Card>
  );
}

export function RestoreProgressCard(): ReactNode {
  const progress = useLiveQuery(restoreProgressQuery);
  return (
    progress && (
      <ProgressCard
        title="Restoring"
        completedCount={progress.receivedRowCount}
        totalCount={progress.totalRowCount}
      />
    )
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: SPACING.large } });
