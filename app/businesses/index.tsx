import { useState, type ReactNode } from 'react';
import { RestoreScreen } from '@/components/account/RestoreScreen';
import { BusinessForm } from '@/components/business/BusinessForm';
import { BusinessPicker } from '@/components/business/BusinessPicker';
import { businessAvailabilityQuery } from '@/lib/db/selection';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useOpenBusiness } from '@/lib/hooks/useOpenBusiness';

/** Where an account without an open business starts. */
export default function BusinessesScreen(): ReactNode {
  const availability = useLiveQuery(businessAvailabilityQuery);
  const [isRestoreSkipped, setIsRestoreSkipped] = useState(false);
  const openBusiness = useOpenBusiness();
  // Keeps the form until the Dashboard replaces it, so that the picker does not flash in between.
  const [isOpeningFirstBusiness, setIsOpeningFirstBusiness] = useState(false);
  if (availability === undefined) return null;

  function openFirstBusiness(businessId: string): void {
    setIsOpeningFirstBusiness(true);
    openBusiness(businessId);
  }

  const { hasBusiness, isRestoring } = availability;
  if (isRestoring && !isRestoreSkipped) {
    return <RestoreScreen hasBusiness={hasBusiness} onContinue={() => setIsRestoreSkipped(true)} />;
  }
  if (isOpeningFirstBusiness || (!hasBusiness && !isRestoring)) {
    return <BusinessForm business={null} isFirstScreen onCreated={openFirstBusiness} />;
  }
  return <BusinessPicker isRestoring={isRestoring} onOpen={openBusiness} />;
}
