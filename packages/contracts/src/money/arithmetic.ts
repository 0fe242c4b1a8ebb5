/** Divides two non-negative integers, rounding half up. */
export function divideHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((dividend * 2n + divisor) / (divisor * 2n));
}

export function calculateShare(amount: number, basisPoints: number): number {
  return divideHalfUp(BigInt(amount) * BigInt(basisPoints), 10_000n);
}

/** Splits `amount` into a rounded share and the exact remainder. */
export function splitByBasisPoints(
  amount: number,
  basisPoints: number
): { share: number; remainder: number } {
  const share = calculateShare(amount, basisPoints);
  return { share, remainder: amount - share };
}

export function calculateFee(amount: number, basisPoints: number, minimumFee: number): number {
  return Math.max(calculateShare(amount, basisPoints), minimumFee);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
