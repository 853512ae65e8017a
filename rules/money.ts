import { MAX_PERCENT, type Cents, type Thousandths } from '@/models/fields';

/** Rounds half-up. Operands are BigInt because a product can exceed 2^53 before it is scaled. */
export function divideAndRound(dividend: bigint, divisor: bigint): number {
  return Number((dividend * 2n + divisor) / (divisor * 2n));
}

export function calculateLineTotal(line: { qty: Thousandths; unitPrice: Cents }): Cents {
  return divideAndRound(BigInt(line.qty) * BigInt(line.unitPrice), 1000n);
}

export function calculatePercentage(amount: Cents, percent: Thousandths): Cents {
  return divideAndRound(BigInt(amount) * BigInt(percent), BigInt(MAX_PERCENT));
}

export function sumAmounts(amounts: readonly Cents[]): Cents {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/**
 * Splits `amount` in proportion to `weights` by the largest remainder method.
 * On equal remainders the lower index gets the cent.
 */
export function allocateAmount(amount: Cents, weights: readonly Cents[]): Cents[] {
  const totalWeight = BigInt(sumAmounts(weights));
  if (totalWeight === 0n) return weights.map(() => 0);

  const shares = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return {
      index,
      cents: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const leftoverCents = amount - sumAmounts(shares.map((share) => share.cents));
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const share of byRemainder.slice(0, leftoverCents)) share.cents += 1;
  return shares.map((share) => share.cents);
}
