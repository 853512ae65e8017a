import type { EstimateStatus } from '@/models/estimate';
import type { Cents } from '@/models/fields';

interface EstimateFigures {
  status: EstimateStatus;
  currency: string;
  /** Null while the estimate's lines are still being pulled. */
  total: Cents | null;
}

export interface CurrencyAmount {
  currency: string;
  amount: Cents;
}

/**
 * Sums the accepted estimates, or else takes the latest; `estimates` must be sorted newest first.
 * Returns one amount per currency, and none if a total that counts is unknown.
 */
export function calculateJobValue(estimates: readonly EstimateFigures[]): CurrencyAmount[] {
  const accepted = estimates.filter((estimate) => estimate.status === 'accepted');
  const counted = accepted.length > 0 ? accepted : estimates.slice(0, 1);

  const amountsByCurrency = new Map<string, Cents>();
  for (const { currency, total } of counted) {
    if (total === null) return [];
    amountsByCurrency.set(currency, (amountsByCurrency.get(currency) ?? 0) + total);
  }
  return [...amountsByCurrency].map(([currency, amount]) => ({ currency, amount }));
}
