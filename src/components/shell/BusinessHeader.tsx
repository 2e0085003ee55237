import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SyncStatusChip } from '@/components/account/SyncStatusChip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { HeaderRow, headerStyles } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBusiness } from '@/lib/hooks/useSelection';
import { layout } from '@/theme/layout';

// A longer name would be truncated at the title size, so it gets two smaller lines.
const MAX_TITLE_SIZED_LENGTH = 9;

export function BusinessHeader(): ReactNode {
  const { name } = useBusiness();
  const isShortName = name.length <= MAX_TITLE_SIZED_LENGTH;
  return (
    <HeaderRow>
      <Touchable
        aria-label={`${name}, switch business`}
        onPress={() => router.navigate('/businesses')}
        style={[layout.row, layout.fill]}
      >
        <Text
          variant={isShortName ? 'title' : 'section'}
          numberOfLines={isShortName ? 1 : 2}
          maxFontSizeMultiplier={1}
          style={layout.shrink}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      <SyncStatusChip />
      <SettingsButton />
    </HeaderRow>
  );
}

export function SettingsButton(): ReactNode {
  return (
    <IconButton
      icon="cog-outline"
      label="Settings"
      color="muted"
      onPress={() => router.navigate('/settings')}
      style={headerStyles.trailingButton}
    />
  );
}
