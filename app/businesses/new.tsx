import type { ReactNode } from 'react';
import { BusinessForm } from '@/components/business/BusinessForm';
import { useOpenBusiness } from '@/lib/hooks/useOpenBusiness';

export default function NewBusinessScreen(): ReactNode {
  const openBusiness = useOpenBusiness();
  return <BusinessForm business={null} onCreated={openBusiness} />;
}
