/** Divides exactly and rounds half away from zero. `denominator` must be positive. */
export function divideAndRound(numerator: bigint, denominator: bigint): number {
  const sign = numerator < 0n ? -1n : 1n;
  return Number(sign * ((2n * sign * numerator + denominator) / (2n * denominator)));
}

/** Returns profit ÷ revenue as a percentage with one decimal, or "—" when revenue is 0. */
export function formatMargin(profitCents: number, revenueCents: number): string {
  if (revenueCents === 0) return '—';
  const permille = divideAndRound(BigInt(profitCents) * 1000n, BigInt(revenueCents));
  return `${permille < 0 ? '−' : ''}${(Math.abs(permille) / 10).toFixed(1)}%`;
}
