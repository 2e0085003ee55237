import type { DraftProduct } from '@/domain/entryDraft';
import {
  MAX_TILE_COUNT,
  selectQuickSales,
  type QuickSale,
  type SaleGroup,
} from '@/domain/quickSales';
import type { SqlConnection } from './connection';
import { defineQuery } from './query';

interface BusinessDay {
  businessId: string;
  today: string;
}

export interface QuickSaleChoices {
  tiles: QuickSale[];
  /** The products that have a tile, in the tiles' order. */
  rankedProducts: DraftProduct[];
  /** True when some product has no tile. */
  hasMoreProducts: boolean;
}

// Bounds the query's cost, and lets the ranking follow what sells now.
const EARLIER_SALE_COUNT = 200;

function selectSaleGroups(sql: SqlConnection, day: BusinessDay): Promise<SaleGroup[]> {
  const selectSales = `
    SELECT productId, quantity, amountCents, category, date, date || createdAt AS saleTime
    FROM entry WHERE businessId = $businessId AND type = 'earning' AND deletedAt IS NULL`;
  return sql.selectRows<SaleGroup>(
    `WITH earlierSale AS (
       ${selectSales} AND date < $today
       ORDER BY date DESC, createdAt DESC LIMIT ${EARLIER_SALE_COUNT}
     )
     SELECT productId, quantity, amountCents, category,
       sum(date < $today) AS earlierCount, sum(date = $today) AS todayCount,
       min(saleTime) FILTER (WHERE date = $today) AS firstSaleTimeToday,
       max(saleTime) AS lastSaleTime
     FROM (SELECT * FROM earlierSale UNION ALL ${selectSales} AND date = $today)
     GROUP BY productId, quantity, amountCents, category`,
    { $businessId: day.businessId, $today: day.today },
  );
}

/** Returns the recently sold products, and enough others to fill every tile with one left over. */
function selectCandidateProducts(
  sql: SqlConnection,
  businessId: string,
  groups: readonly SaleGroup[],
): Promise<DraftProduct[]> {
  return sql.selectRows<DraftProduct>(
    `WITH firstProduct AS (
       SELECT id FROM product WHERE businessId = ? AND deletedAt IS NULL
       ORDER BY priceCents = 0, searchText, id LIMIT ${MAX_TILE_COUNT + 1}
     )
     SELECT id, name, priceCents FROM product
     WHERE deletedAt IS NULL
       AND id IN (SELECT id FROM firstProduct UNION SELECT value FROM json_each(?))
     ORDER BY searchText, id`,
    [businessId, JSON.stringify(groups.map((group) => group.productId))],
  );
}

export const quickSalesQuery = defineQuery(
  ['entry', 'product'],
  async (sql, day: BusinessDay): Promise<QuickSaleChoices> => {
    const groups = await selectSaleGroups(sql, day);
    const products = await selectCandidateProducts(sql, day.businessId, groups);
    const tiles = selectQuickSales(products, groups);
    const rankedProducts = tiles.flatMap((tile) => products.filter(({ id }) => id === tile.key));
    return { tiles, rankedProducts, hasMoreProducts: products.length > rankedProducts.length };
  },
);
