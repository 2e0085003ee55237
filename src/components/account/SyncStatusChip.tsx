import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/lib/hooks/useSelection';
import { createStylesHook } from '@/theme/colorScheme';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useSyncLabel } from './useSyncDisplay';

export function SyncStatusChip(): ReactNode {
  return useAccount()?.isGuest ? (
    <StatusChip label="On this phone" icon="cellphone" />
  ) : (
    <AccountStatusChip />
  );
}

function AccountStatusChip(): ReactNode {
  const syncLabel = useSyncLabel();
  return syncLabel && <StatusChip {...syncLabel} />;
}

function StatusChip({ label, icon }: { label: string; icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => router.navigate('/settings')}
      style={styles.target}
      testID="sync-status"
    >
      <View style={styles.chip}>
        <Icon name={icon} size={16} color={icon === 'cloud-alert-outline' ? 'notice' : 'brand'} />
        <Text variant="label" maxFontSizeMultiplier={1.15}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
