import type { ReactNode } from 'react';
import { ProductForm } from '@/components/products/ProductForm';

export default function NewProductScreen(): ReactNode {
  return <ProductForm product={null} />;
}
