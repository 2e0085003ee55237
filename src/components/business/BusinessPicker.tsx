import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SettingsButton } from '@/components/shell/BusinessHeader';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RowContent } from '@/components/ui/ListRow';
import { WarningMessage } from '@/components/ui/Messages';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatDate, getMonth, getMonthRange } from '@/domain/calendar';
import { businessesQuery } from '@/lib/db/businesses';
import { usePagedQuery } from '@/lib/hooks/useLiveQuery';
import { useOptionalBusiness } from '@/lib/hooks/useSelection';
import { useTotalMask } from '@/lib/hooks/useTotalMask';
import { getMoneyFormat } from '@/lib/services/moneyFormats';
import { useToday } from '@/store/deviceStatus';
import { layout } from '@/theme/layout';

interface BusinessPickerProps {
  isRestoring: boolean;
  onOpen: (businessId: string) => void;
}

export function BusinessPicker({ isRestoring, onOpen }: BusinessPickerProps): ReactNode {
  const month = getMonth(useToday());
  const businesses = usePagedQuery(businessesQuery, getMonthRange(month));
  const openId = useOptionalBusiness()?.id;
  const maskTotal = useTotalMask();

  return (
    <Screen
      header={
        <ScreenHeader title="Businesses" hasBackButton={openId !== undefined}>
          {openId === undefined && <SettingsButton />}
        </ScreenHeader>
      }
      footer={
        <Button
          label="+ Add business"
          variant="outlined"
          onPress={() => router.navigate('/businesses/new')}
        />
      }
    >
      <PagedList
        {...businesses}
        ListHeaderComponent={
          isRestoring ? (
            <WarningMessage text="Some of your records are still on their way to this phone." />
          ) : null
        }
        renderItem={({ item: { id, name, currency, netCents } }) => (
          <View style={layout.row}>
            <TouchableCard
              testID="business-card"
              accessibilityState={{ selected: id === openId }}
              onPress={() => onOpen(id)}
              style={layout.fill}
            >
              <RowContent
                icon={id === openId ? 'check-circle' : 'storefront-outline'}
                title={name}
                caption={`${formatDate(month, 'month')} net`}
                trailing={
                  <Amount text={maskTotal(getMoneyFormat(currency).formatAmount(netCents))} />
                }
              />
            </TouchableCard>
            <IconButton
              icon="pencil-outline"
              label={`Edit ${name}`}
              color="muted"
              onPress={() => router.navigate(`/businesses/${id}`)}
            />
          </View>
        )}
      />
    </Screen>
  );
}
