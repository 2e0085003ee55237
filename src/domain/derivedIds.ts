/**
 * Deterministic ids for records that are unique per pair of keys. Two offline devices that create
 * the same record compute the same id, so sync merges the two instead of keeping both.
 */
import { v5 as createNameBasedUuid } from 'uuid';

// Part of the stored format: another namespace would give existing pairs a second id.
const UUID_NAMESPACE = '6f1c7a52-3d0e-4b8f-9a41-c25e8d7b90f3';

export function deriveGoalId(businessId: string, month: string): string {
  return createNameBasedUuid(`goal:${businessId}:${month}`, UUID_NAMESPACE);
}

export function deriveProductMaterialId(productId: string, materialId: string): string {
  return createNameBasedUuid(`productMaterial:${productId}:${materialId}`, UUID_NAMESPACE);
}
