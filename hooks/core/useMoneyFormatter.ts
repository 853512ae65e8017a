import { getDeviceLocale } from '@/device/locale';
import type { Cents } from '@/models/fields';
import { selectCompany } from '@/store/selectors';

import { useStoreSelector } from './useStoreSelector';

/** Returns a function that formats an amount in the company's currency. */
export function useMoneyFormatter(): (amount: Cents) => string {
  const currency = useStoreSelector((state) => selectCompany(state).currency);
  return (amount) => getDeviceLocale().formatMoney(amount, currency);
}
