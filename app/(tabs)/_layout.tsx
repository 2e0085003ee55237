import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BusinessHeader } from '@/components/shell/BusinessHeader';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { layout } from '@/theme/layout';

export default function TabsLayout(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, layout.centeredColumn, { paddingTop: top }]}>
      <View style={styles.header}>
        <BusinessHeader />
        <SnackbarHost position="top" />
      </View>
      <OfflineBanner />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </View>
  );
}

// A two-line message extends below the header, and must be drawn over the tab's content.
const styles = StyleSheet.create({ header: { zIndex: 1 } });
