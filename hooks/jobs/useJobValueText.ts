import { getDeviceLocale } from '@/device/locale';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { selectJobValue } from '@/store/jobSelectors';

/** The job's formatted value, or the empty string if it has none. */
export function useJobValueText(jobId: string): string {
  return useStoreSelector((state) =>
    selectJobValue(state, jobId)
      .map(({ amount, currency }) => getDeviceLocale().formatMoney(amount, currency))
      .join(' + '),
  );
}
