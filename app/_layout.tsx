import { Stack, ThemeProvider } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { TouchBlocker } from '@/components/shell/TouchBlocker';
import { useAccount, useOptionalBusiness } from '@/lib/hooks/useSelection';
import { useNavigationTheme } from '@/theme/ThemeProvider';

export default function RootLayout(): ReactNode {
  const hasAccount = useAccount() !== null;
  const hasBusiness = useOptionalBusiness() !== null;
  const navigationTheme = useNavigationTheme();
  useEffect(() => void hideSplashScreen(), []);

  // When a guard removes every open screen, the router opens the first one that is allowed.
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasBusiness}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="entry" options={{ presentation: 'fullScreenModal' }} />
          <Stack.Screen name="product/new" />
          <Stack.Screen name="product/[id]" />
          <Stack.Screen name="export" />
          <Stack.Screen name="tax" />
        </Stack.Protected>
        <Stack.Protected guard={hasAccount}>
          <Stack.Screen name="businesses/index" />
          <Stack.Screen name="businesses/new" />
          <Stack.Screen name="businesses/[id]" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="backup" />
        </Stack.Protected>
        <Stack.Protected guard={!hasAccount}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <TouchBlocker />
    </ThemeProvider>
  );
}
