import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportRow, TaxEstimateRow } from '@/components/reports/ReportRows';
import { AccountCard } from '@/components/settings/AccountCard';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { DeleteAccountRow, EraseRecordsRow } from '@/components/settings/DeletionRows';
import { GuestCard } from '@/components/settings/GuestCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useAccount, useOptionalBusiness } from '@/lib/hooks/useSelection';

export default function SettingsScreen(): ReactNode {
  const account = useAccount();
  const business = useOptionalBusiness();
  if (account === null) return null;
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollBody>
        {account.isGuest ? <GuestCard /> : <AccountCard account={account} />}
        {business && (
          <>
            <Text variant="label" color="muted" role="heading">
              {business.name}
            </Text>
            <RowGroup>
              <ListRow
                icon="storefront-outline"
                title="Businesses"
                caption="Switch, add or edit"
                onPress={() => router.navigate('/businesses')}
              />
              <ExportRow />
              <TaxEstimateRow />
            </RowGroup>
          </>
        )}
        <Text variant="label" color="muted" role="heading">
          This phone
        </Text>
        <RowGroup>
          <AppearanceRow />
          {account.isGuest ? <EraseRecordsRow /> : <SignOutRow />}
        </RowGroup>
        {!account.isGuest && (
          <RowGroup>
            <DeleteAccountRow />
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
