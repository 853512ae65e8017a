import { useMemo } from 'react';

import { getDeviceLocale } from '@/device/locale';
import { useRows } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { isCustomUnit, listUnits, suggestUnitSystem } from '@/rules/units';
import { CUSTOM_UNITS } from '@/services/entities/recentLines';
import { selectLocalValue } from '@/store/selectors';

/** The standard units, plus the user's own from earlier lines and the price list. */
export function useUnitOptions(currentUnit: string): string[] {
  const rememberedUnits = useStoreSelector((state) => selectLocalValue(state, CUSTOM_UNITS));
  const priceItems = useRows('priceItems');
  return useMemo(() => {
    const usedUnits = [currentUnit, ...rememberedUnits, ...priceItems.map((item) => item.unit)];
    const customUnits = [...new Set(usedUnits)].filter(isCustomUnit).sort();
    return listUnits(suggestUnitSystem(getDeviceLocale().regionCode), customUnits);
  }, [currentUnit, rememberedUnits, priceItems]);
}
