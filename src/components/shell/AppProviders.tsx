import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useDeviceEvents } from '@/lib/hooks/useDeviceEvents';
import { RuntimeContext } from '@/lib/hooks/useRuntime';
import { createRuntime, type Runtime } from '@/lib/runtime';
import type { Services } from '@/lib/services/services';
import { usePreferences } from '@/store/preferences';
import { loadFonts } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { MessageScreen } from './MessageScreen';
import { SelectionProvider } from './SelectionProvider';

type AppProvidersProps = PropsWithChildren<{ services: Services }>;

/** Opens the database behind the splash screen, then renders `children` with every context. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (runtime !== 'loading') return;
    // The system font is a usable fallback, so only the database can fail the start.
    Promise.all([createRuntime(services), loadFonts().catch(console.warn)]).then(
      ([createdRuntime]) => setRuntime(createdRuntime),
      (error: unknown) => {
        console.warn(error);
        setRuntime('failed');
      },
    );
  }, [runtime, services]);

  return (
    <ThemeProvider>
      {runtime === 'failed' && (
        <MessageScreen
          icon="alert-circle-outline"
          title="Couldn’t open your records"
          message="Nothing has been changed or deleted. Check that your phone has free space and that Tallytent is up to date."
          actionLabel="Try again"
          onAction={() => setRuntime('loading')}
        />
      )}
      {typeof runtime === 'object' && (
        <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
      )}
    </ThemeProvider>
  );
}

function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactNode {
  useDeviceEvents(runtime);
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => runtime.services.applyAppearance(appearance), [runtime, appearance]);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ErrorBoundary onReset={() => runtime.queryClient.clear()}>
          <SelectionProvider>{children}</SelectionProvider>
        </ErrorBoundary>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
