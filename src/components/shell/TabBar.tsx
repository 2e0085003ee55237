import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/colorScheme';
import { SPACING } from '@/theme/tokens';

export const TABS: readonly { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Dashboard', icon: 'home-outline' },
  { routeName: 'entries', label: 'Entries', icon: 'format-list-bulleted' },
  { routeName: 'products', label: 'Products', icon: 'tag-outline' },
  { routeName: 'analytics', label: 'Analytics', icon: 'chart-bar' },
  { routeName: 'goals', label: 'Goals', icon: 'flag-outline' },
];

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// The narrowest bar in which the five labels fit unscaled.
const MIN_BAR_WIDTH = 320;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const maxFontScale = Math.max(1, useWindowDimensions().width / MIN_BAR_WIDTH);
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'brand' : 'muted';
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={icon} color={color} />
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: SPACING.small,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.brand },
  label: { fontSize: 11 },
}));
