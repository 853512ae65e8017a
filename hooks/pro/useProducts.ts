import { useCallback, useEffect, useState } from 'react';

import type { Billing, BillingProduct } from '@/services/billing';
import { describeError } from '@/utils/errors';

type ProductsStatus =
  | { phase: 'loading' }
  | { phase: 'ready'; products: BillingProduct[] }
  | { phase: 'failed'; message: string };

const NO_PRODUCTS: ProductsStatus = {
  phase: 'failed',
  message: "The store isn't offering Pro right now. Try again later.",
};

/** Loads the store's products. Returns the status and a function that retries. */
export function useProducts(billing: Billing): [ProductsStatus, () => void] {
  const [status, setStatus] = useState<ProductsStatus>({ phase: 'loading' });

  const loadProducts = useCallback(() => {
    billing.getProducts().then(
      (products) => setStatus(products.length > 0 ? { phase: 'ready', products } : NO_PRODUCTS),
      (error: unknown) => setStatus({ phase: 'failed', message: describeError(error) }),
    );
  }, [billing]);

  function retryLoad(): void {
    setStatus({ phase: 'loading' });
    loadProducts();
  }

  useEffect(loadProducts, [loadProducts]);
  return [status, retryLoad];
}
