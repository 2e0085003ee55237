import type { IconName } from '@/components/ui/Icon';
import type { Entry } from '@/domain/records';

const CATEGORY_ICONS = new Map<string, IconName>([
  ['Custom orders', 'brush-outline'],
  ['Wholesale', 'package-variant-closed'],
  ['Tips', 'hand-coin-outline'],
  ['Materials', 'package-variant'],
  ['Booth fees', 'storefront-outline'],
  ['Stock for resale', 'cart-outline'],
  ['Packaging', 'package-variant-closed'],
  ['Shipping', 'truck-outline'],
  ['Selling fees', 'percent-outline'],
  ['Advertising', 'bullhorn-outline'],
  ['Travel', 'car-outline'],
  ['Equipment', 'hammer-wrench'],
]);

export function getCategoryIcon({ category, type }: Entry): IconName {
  return (
    CATEGORY_ICONS.get(category) ?? (type === 'earning' ? 'tag-outline' : 'receipt-text-outline')
  );
}
