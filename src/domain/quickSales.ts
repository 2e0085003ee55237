/**
 * Chooses the Dashboard's quick-sale tiles.
 *
 * Invariant: logging a tile's sale never moves a tile. The ranking therefore uses only values that
 * one more sale today leaves unchanged, and only the last position follows the latest sale.
 */
import { SALES_CATEGORY } from './categories';
import type { DraftProduct } from './entryDraft';
import type { Entry } from './records';

export type SaleFields = Pick<Entry, 'productId' | 'quantity' | 'amountCents' | 'category'>;

/** Identical recent sales. The times are `date` followed by `createdAt`, and sort as strings. */
export interface SaleGroup extends SaleFields {
  earlierCount: number;
  todayCount: number;
  firstSaleTimeToday: string | null;
  lastSaleTime: string;
}

export interface NamedSale extends SaleFields {
  productName: string | null;
}

export interface QuickSale extends NamedSale {
  /** The product's id on a product's tile. */
  key: string;
  /** Units sold today on a product's tile, and sales made today on any other. */
  todayCount: number;
}

interface Candidate {
  tile: QuickSale;
  earlierCount: number;
  lastSaleTime: string;
}

const MIN_USUAL_SALE_COUNT = 2;

// With the trailing tile that adds a product, these fill two and three rows of three.
const SMALL_TILE_COUNT = 5;
export const MAX_TILE_COUNT = 8;

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function isListPriceSale(group: SaleGroup, product: DraftProduct): boolean {
  return group.amountCents === product.priceCents && (group.quantity ?? 1) === 1;
}

function isOccasionalSale({ productId, earlierCount }: SaleGroup): boolean {
  return productId === null && earlierCount < MIN_USUAL_SALE_COUNT;
}

/** Returns the sale of one unit of `product` at its price. */
export function createListPriceSale(product: DraftProduct): NamedSale {
  const { id, name, priceCents } = product;
  return {
    productId: id,
    productName: name,
    quantity: 1,
    amountCents: priceCents,
    category: SALES_CATEGORY,
  };
}

function createProductCandidate(
  product: DraftProduct,
  newestFirst: readonly SaleGroup[],
): Candidate {
  const groups = newestFirst.filter((group) => group.productId === product.id);
  const lastListPriceGroup = groups.find((group) => isListPriceSale(group, product));
  return {
    tile: {
      key: product.id,
      ...createListPriceSale(product),
      todayCount: groups.reduce((sum, group) => sum + group.todayCount * (group.quantity ?? 1), 0),
    },
    earlierCount: groups.reduce((sum, group) => sum + group.earlierCount, 0),
    lastSaleTime: lastListPriceGroup?.lastSaleTime ?? '',
  };
}

function createGroupCandidate(group: SaleGroup, productName: string | null): Candidate {
  const { productId, quantity, amountCents, category, todayCount } = group;
  const key = JSON.stringify([productId, quantity, amountCents, category]);
  return {
    tile: { key, productId, productName, quantity, amountCents, category, todayCount },
    earlierCount: group.earlierCount,
    lastSaleTime: group.lastSaleTime,
  };
}

/** Products and usual sales by how often they sold before today, then today's other sales. */
function rankCandidates(
  products: readonly DraftProduct[],
  newestFirst: readonly SaleGroup[],
): Candidate[] {
  const productCandidates = products
    .filter((product) => product.priceCents > 0)
    .map((product) => createProductCandidate(product, newestFirst));
  const usualSales = newestFirst
    .filter((group) => group.productId === null && !isOccasionalSale(group))
    .sort((a, b) => a.amountCents - b.amountCents || compareText(a.category, b.category))
    .map((group) => createGroupCandidate(group, null));
  const todaysSales = newestFirst
    .filter((group) => isOccasionalSale(group) && group.todayCount > 0)
    .sort((a, b) => compareText(a.firstSaleTimeToday ?? '', b.firstSaleTimeToday ?? ''))
    .map((group) => createGroupCandidate(group, null));

  return [
    ...[...productCandidates, ...usualSales].sort((a, b) => b.earlierCount - a.earlierCount),
    ...todaysSales,
  ];
}

/** Today's discounted and multi-unit product sales. Older ones could carry an outdated price. */
function listProductVariants(
  products: readonly DraftProduct[],
  groups: readonly SaleGroup[],
): Candidate[] {
  return groups
    .filter((group) => group.todayCount > 0)
    .flatMap((group) => {
      const product = products.find(({ id }) => id === group.productId);
      return product && !isListPriceSale(group, product)
        ? [createGroupCandidate(group, product.name)]
        : [];
    });
}

/** `products` must be live and in name order, which breaks ties. */
export function selectQuickSales(
  products: readonly DraftProduct[],
  groups: readonly SaleGroup[],
): QuickSale[] {
  const newestFirst = [...groups].sort((a, b) => compareText(b.lastSaleTime, a.lastSaleTime));
  const ranked = rankCandidates(products, newestFirst);
  const fixedCount = (products.length < SMALL_TILE_COUNT ? SMALL_TILE_COUNT : MAX_TILE_COUNT) - 1;

  const earlierOccasionalSales = groups
    .filter((group) => isOccasionalSale(group) && group.todayCount === 0)
    .map((group) => createGroupCandidate(group, null));
  const latestRemaining = [
    ...ranked.slice(fixedCount),
    ...listProductVariants(products, groups),
    ...earlierOccasionalSales,
  ]
    .sort((a, b) => compareText(b.lastSaleTime, a.lastSaleTime))
    .slice(0, 1);
  return [...ranked.slice(0, fixedCount), ...latestRemaining].map((candidate) => candidate.tile);
}
