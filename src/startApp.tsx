import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/lib/services/services';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const routes = require.context('../app');
  registerRootComponent(() => (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}
