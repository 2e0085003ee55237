import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BusinessForm } from '@/components/business/BusinessForm';
import { NotFoundScreen } from '@/components/shell/MessageScreen';
import { businessQuery } from '@/lib/db/businesses';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';

export default function EditBusinessScreen(): ReactNode {
  const business = useLiveQuery(businessQuery, useLocalSearchParams<{ id: string }>().id);
  if (business === undefined) return null;
  return business ? <BusinessForm business={business} /> : <NotFoundScreen />;
}
