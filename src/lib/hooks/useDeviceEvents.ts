import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Runtime } from '@/lib/runtime';
import { refreshToday, useDeviceStatus } from '@/store/deviceStatus';

// Polling catches midnight and also a changed clock or time zone, which raise no event.
const CLOCK_POLL_INTERVAL_MS = 1000;

/** Runs sync while mounted, and reports connectivity, foregrounding and the date to the app. */
export function useDeviceEvents({ services, accountService }: Runtime): void {
  useEffect(() => {
    refreshToday();
    accountService.start().catch(console.warn);
    const clockTimer = setInterval(refreshToday, CLOCK_POLL_INTERVAL_MS);
    const unsubscribeFromConnectivity = services.subscribeToConnectivity((isOnline) => {
      useDeviceStatus.setState({ isOnline });
      accountService.setOnline(isOnline);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      refreshToday();
      accountService.handleForeground();
    });

    return () => {
      clearInterval(clockTimer);
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
      accountService.stop();
    };
  }, [services, accountService]);
}
