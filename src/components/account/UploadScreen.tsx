import type { ReactNode } from 'react';
import { NotFoundScreen } from '@/components/shell/MessageScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatEntryCount } from '@/domain/text';
import {
  businessUploadsQuery,
  syncSummaryQuery,
  uploadProgressQuery,
  type BusinessUpload,
} from '@/lib/db/syncQueries';
import { useGoHome } from '@/lib/hooks/useGoBack';
import { useLiveQuery, usePagedQuery } from '@/lib/hooks/useLiveQuery';
import { layout } from '@/theme/layout';
import { ProgressCard, RestoreProgressCard, TransferSummary } from './TransferSummary';

/** Shows a former guest's records uploading, business by business. */
export function UploadScreen(): ReactNode {
  const goHome = useGoHome();
  const summary = useLiveQuery(syncSummaryQuery);
  const progress = useLiveQuery(uploadProgressQuery);
  const businesses = usePagedQuery(businessUploadsQuery, {});
  const isComplete =
    summary?.isFirstUploadComplete && progress?.uploadedRowCount === progress?.totalRowCount;
  if (summary === null) return <NotFoundScreen />;

  return (
    <Screen
      footer={
        <>
          <Text variant="caption" color="muted" style={layout.centeredText}>
            {isComplete
              ? 'From now on, every change is backed up for you.'
              : 'You can keep selling. If the signal drops, the backup carries on when it returns.'}
          </Text>
          <Button label="Continue" onPress={goHome} />
        </>
      }
    >
      {summary && progress && (
        <PagedList
          {...businesses}
          renderItem={({ item }) => <BusinessUploadCard business={item} />}
          ListHeaderComponent={
            <TransferSummary
              icon={isComplete ? 'cloud-check-outline' : 'cloud-upload-outline'}
              title={
                isComplete ? 'Your records are backed up.' : 'Your records are coming with you.'
              }
            >
              {progress.totalRowCount > 0 && (
                <ProgressCard
                  title={isComplete ? 'Backed up' : 'Backing up'}
                  completedCount={progress.uploadedRowCount}
                  totalCount={progress.totalRowCount}
                />
              )}
              {summary.hasMergedGuestRecords && (
                <Text color="muted">
                  This account already had records. Both sets are kept, even businesses with the
                  same name.
                </Text>
              )}
              {summary.hasMergedGuestRecords && !summary.isFirstPullComplete && (
                <RestoreProgressCard />
              )}
            </TransferSummary>
          }
        />
      )}
    </Screen>
  );
}

function BusinessUploadCard({ business }: { business: BusinessUpload }): ReactNode {
  const { name, entryCount, isUploaded } = business;
  return (
    <Card accessible testID="business-upload">
      <RowContent
        title={name}
        caption={`${formatEntryCount(entryCount)} · ${isUploaded ? 'Done' : 'Not done yet'}`}
        trailing={
          <Icon
            name={isUploaded ? 'check-circle' : 'cloud-upload-outline'}
            color={isUploaded ? 'earning' : 'muted'}
          />
        }
      />
    </Card>
  );
}
