import { useMemo, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useLocalStore } from '@/context/localStore';
import type { Focusable } from '@/hooks/core/useFieldControls';
import { useChildRows } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { EstimateContent } from '@/models/estimate';
import { groupLines, type LineGroup } from '@/rules/lineGroups';
import type { PricedLine } from '@/rules/totals';
import type { EstimateTarget } from '@/services/entities/estimate';
import {
  readInvalidPricingTexts,
  type PricingFieldName,
  type PricingTexts,
} from '@/services/entities/pricingTexts';
import { selectEstimateContent } from '@/store/estimateSelectors';
import type { LocalStore } from '@/store/localStore';

/** Input that the totals include before it is stored. */
export interface LiveInput {
  pricingTexts: PricingTexts;
  /** The line in the open form. `priced` is null while its numbers do not parse. */
  line: { id: string; priced: PricedLine | null } | null;
}

/**
 * What the parts of the editor share. Its identity never changes, and each part subscribes only
 * to what it shows, so a keystroke re-renders its field and the totals but never the lines.
 */
export interface Editor extends EstimateTarget {
  store: LocalStore;
  liveInput: StoreApi<LiveInput>;
  pricingInputs: Map<PricingFieldName, Focusable | null>;
}

/** `target` must not change while mounted. */
export function useEditor(target: EstimateTarget): Editor {
  const store = useLocalStore();
  const [editor] = useState<Editor>(() => ({
    ...target,
    store,
    liveInput: createStore<LiveInput>(() => ({
      pricingTexts: readInvalidPricingTexts(store, target.estimateId),
      line: null,
    })),
    pricingInputs: new Map(),
  }));
  return editor;
}

export function useEstimateField<Name extends keyof EstimateContent>(
  estimateId: string,
  name: Name,
): EstimateContent[Name] {
  return useStoreSelector((state) => selectEstimateContent(state, estimateId)[name]);
}

/** Returns undefined while loading. */
export function useLineGroups(estimateId: string): LineGroup[] | undefined {
  const sections = useChildRows('estimateSections', estimateId);
  const lines = useChildRows('estimateLines', estimateId);
  return useMemo(() => sections && lines && groupLines(sections, lines), [sections, lines]);
}
