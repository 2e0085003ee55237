/** Products, materials and the links between them. */
import type { MaterialUsage, UsageChanges } from '@/domain/costing';
import { deriveProductMaterialId } from '@/domain/derivedIds';
import type { Product, ProductMaterial, RecordFields, StoredRecord } from '@/domain/records';
import { normalizeSearchInput } from '@/domain/text';
import { selectSingleRow, type SqlConnection } from './connection';
import type { Database } from './database';
import { writeRecordDeletion, writeRecordFields } from './localEdits';
import { defineQuery, type Page, type Query } from './query';
import { findRecord, listRecordColumns } from './recordTable';

export interface CatalogFilter {
  businessId: string;
  searchText?: string;
}

export interface CostedProduct extends Product {
  usages: MaterialUsage[];
}

export type CatalogQuery<Row> = Query<CatalogFilter & Page, Row[]>;

function defineCatalogQuery<Kind extends 'product' | 'material'>(
  kind: Kind,
): CatalogQuery<StoredRecord<Kind>> {
  return defineQuery([kind], (sql, { businessId, searchText = '', limit, offset }) =>
    sql.selectRows(
      `SELECT ${listRecordColumns(kind).join()} FROM ${kind}
       WHERE businessId = ? AND deletedAt IS NULL AND instr(searchText, ?)
       ORDER BY searchText, id LIMIT ? OFFSET ?`,
      [businessId, normalizeSearchInput(searchText), limit, offset],
    ),
  );
}

export const productsQuery = defineCatalogQuery('product');
export const materialsQuery = defineCatalogQuery('material');

async function attachUsages(
  sql: SqlConnection,
  products: readonly Product[],
): Promise<CostedProduct[]> {
  type UsageRow = MaterialUsage['material'] & { productId: string; quantityPerUnit: number };
  const rows = await sql.selectRows<UsageRow>(
    `SELECT productId, quantityPerUnit, material.id, name, unit, material.deletedAt,
       costPerUnitCents, packCostCents, packQuantity
     FROM productMaterial JOIN material ON material.id = materialId
     WHERE productMaterial.deletedAt IS NULL AND productId IN (SELECT value FROM json_each(?))
     ORDER BY material.searchText`,
    [JSON.stringify(products.map((product) => product.id))],
  );
  return products.map((product) => ({
    ...product,
    usages: rows.flatMap(({ productId, quantityPerUnit, ...material }) =>
      productId === product.id ? [{ material, quantityPerUnit }] : [],
    ),
  }));
}

const COSTING_TABLES = ['product', 'material', 'productMaterial'] as const;

export const costedProductsQuery = defineQuery(
  COSTING_TABLES,
  async (sql, filter: CatalogFilter & Page) =>
    attachUsages(sql, await productsQuery.read(sql, filter)),
);

export const costedProductQuery = defineQuery(COSTING_TABLES, async (sql, id: string) => {
  const product = await findRecord(sql, 'product', id);
  const [costedProduct] = await attachUsages(sql, product ? [product] : []);
  return costedProduct ?? null;
});

export const linkedProductCountQuery = defineQuery(
  COSTING_TABLES,
  async (sql, materialId: string) => {
    const { productCount } = await selectSingleRow<{ productCount: number }>(
      sql,
      `SELECT count(*) AS productCount FROM productMaterial JOIN product ON product.id = productId
       WHERE materialId = ? AND productMaterial.deletedAt IS NULL AND product.deletedAt IS NULL`,
      [materialId],
    );
    return productCount;
  },
);

export interface ProductEdit extends UsageChanges {
  id: string;
  fields: RecordFields<'product'>;
}

/**
 * Saves a product and its changed links in one transaction. Other links are not written, so an
 * edit that another device made to them meanwhile is kept.
 */
export function saveProduct(database: Database, edit: ProductEdit): Promise<Product> {
  const productId = edit.id;
  const now = database.getCurrentTime();
  const kind = 'productMaterial';

  return database.write(['product', kind], async (sql) => {
    for (const { material, quantityPerUnit } of edit.changedUsages) {
      const id = deriveProductMaterialId(productId, material.id);
      const fields = { productId, materialId: material.id, quantityPerUnit };
      await writeRecordFields(sql, { kind, id, now }, fields);
    }
    const removedLinks = await sql.selectRows<Pick<ProductMaterial, 'id'>>(
      `SELECT id FROM productMaterial
       WHERE productId = ? AND materialId IN (SELECT value FROM json_each(?))`,
      [productId, JSON.stringify(edit.removedMaterialIds)],
    );
    for (const { id } of removedLinks) await writeRecordDeletion(sql, { kind, id, now }, true);

    return writeRecordFields(sql, { kind: 'product', id: productId, now }, edit.fields);
  });
}
