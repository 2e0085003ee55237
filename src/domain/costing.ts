import { divideAndRound } from './arithmetic';
import { MAX_AMOUNT_CENTS, QUANTITY_DECIMAL_PLACES } from './limits';
import type { MoneyFormat } from './money';
import { scaleQuantity } from './quantity';
import type { Material } from './records';

export type MaterialCost = Pick<Material, 'costPerUnitCents' | 'packCostCents' | 'packQuantity'>;

/** A material and how much of it goes into one unit of a product. */
export interface MaterialUsage {
  material: MaterialCost & Pick<Material, 'id' | 'name' | 'unit' | 'deletedAt'>;
  quantityPerUnit: number;
}

export interface Pack {
  costCents: number;
  quantity: number;
}

/** Returns the pack that a material is bought in. Without one, it is bought by the unit. */
export function getPack({ costPerUnitCents, packCostCents, packQuantity }: MaterialCost): Pack {
  return packCostCents === null || packQuantity === null
    ? { costCents: costPerUnitCents, quantity: 1 }
    : { costCents: packCostCents, quantity: packQuantity };
}

/** Sums pack cost × quantity ÷ pack quantity as one exact fraction, and rounds it once. */
function sumPackCosts(lines: readonly { pack: Pack; quantity: number }[]): number {
  let numerator = 0n;
  let denominator = 1n;
  for (const { pack, quantity } of lines) {
    const lineNumerator = BigInt(pack.costCents) * scaleQuantity(quantity);
    const lineDenominator = scaleQuantity(pack.quantity);
    numerator = numerator * lineDenominator + lineNumerator * denominator;
    denominator *= lineDenominator;
  }
  return divideAndRound(numerator, denominator);
}

export function computeMaterialCost(pack: Pack): MaterialCost {
  return {
    // Costing uses the pack, so capping this for a tiny pack quantity changes no result.
    costPerUnitCents: Math.min(sumPackCosts([{ pack, quantity: 1 }]), MAX_AMOUNT_CENTS),
    packCostCents: pack.costCents,
    packQuantity: pack.quantity,
  };
}

/** Returns the cost to make one unit, in cents. Deleted materials are left out. */
export function computeProductCost(usages: readonly MaterialUsage[]): number {
  return sumPackCosts(
    usages
      .filter(({ material }) => material.deletedAt === null)
      .map((usage) => ({ pack: getPack(usage.material), quantity: usage.quantityPerUnit })),
  );
}

export interface UsageChanges {
  /** Links to create or update. */
  changedUsages: MaterialUsage[];
  removedMaterialIds: string[];
}

export function diffUsages(
  before: readonly MaterialUsage[],
  after: readonly MaterialUsage[],
): UsageChanges {
  const quantitiesBefore = new Map(
    before.map((usage) => [usage.material.id, usage.quantityPerUnit]),
  );
  const idsAfter = new Set(after.map((usage) => usage.material.id));
  return {
    changedUsages: after.filter(
      (usage) => quantitiesBefore.get(usage.material.id) !== usage.quantityPerUnit,
    ),
    removedMaterialIds: [...quantitiesBefore.keys()].filter((id) => !idsAfter.has(id)),
  };
}

/** "$1.50 per jar", or "$0.0066 per g ($29.99 for 4,536)". */
export function formatPackCost(material: MaterialUsage['material'], money: MoneyFormat): string {
  const { costCents, quantity } = getPack(material);
  const quantityText = quantity.toLocaleString(money.locale.languageTag, {
    maximumFractionDigits: QUANTITY_DECIMAL_PLACES,
  });
  const unitCost = `${money.formatUnitCost(costCents / quantity)} per ${material.unit}`;
  return quantity === 1
    ? unitCost
    : `${unitCost} (${money.formatAmount(costCents)} for ${quantityText})`;
}
