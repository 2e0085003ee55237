import { useEffect, useEffectEvent, useState } from 'react';
import { updatePreferences } from '@/store/preferences';
import { dismissSnackbar } from '@/store/snackbar';
import { blockDoubleTap } from '@/store/touchBlocking';
import { useGoHome } from './useGoBack';
import { useOptionalBusiness } from './useSelection';

/** Returns a function that selects a business and restarts navigation on its Dashboard. */
export function useOpenBusiness(): (businessId: string) => void {
  const goHome = useGoHome();
  const showDashboard = useEffectEvent(goHome);
  const [requestedId, setRequestedId] = useState<string | null>(null);
  const isLoaded = useOptionalBusiness()?.id === requestedId;

  // The tabs are a protected route, which exists only once the business has loaded.
  useEffect(() => {
    if (isLoaded) showDashboard();
  }, [isLoaded]);

  return (businessId) => {
    blockDoubleTap();
    dismissSnackbar();
    updatePreferences({ businessId });
    setRequestedId(businessId);
  };
}
