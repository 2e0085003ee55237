import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProductForm } from '@/components/products/ProductForm';
import { NotFoundScreen } from '@/components/shell/MessageScreen';
import { costedProductQuery } from '@/lib/db/catalog';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness } from '@/lib/hooks/useSelection';

export default function EditProductScreen(): ReactNode {
  const businessId = useBusiness().id;
  const product = useLiveQuery(costedProductQuery, useLocalSearchParams<{ id: string }>().id);
  if (product === undefined) return null;
  return product?.businessId === businessId ? (
    <ProductForm product={product} />
  ) : (
    <NotFoundScreen />
  );
}
