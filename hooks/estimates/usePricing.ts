import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useErrorReporter } from '@/hooks/core/useErrorReporter';
import type { FieldBinding } from '@/hooks/core/useFormState';
import { useChildRows } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Pricing } from '@/models/estimate';
import { calculateTotals, type PricedLine, type Totals } from '@/rules/totals';
import {
  parsePricingTexts,
  PRICING_FIELD_KINDS,
  savePricing,
  type PricingFieldName,
  type PricingTexts,
} from '@/services/entities/pricingTexts';
import { formatNumberText } from '@/services/numberText';
import { selectEstimateContent } from '@/store/estimateSelectors';
import { selectChildRows } from '@/store/selectors';

import { useEstimateField, type Editor } from './useEditor';

/** The totals of the stored estimate together with whatever is being typed. */
export function useLiveTotals({ estimateId, liveInput }: Editor): Totals {
  const content = useStoreSelector((state) => selectEstimateContent(state, estimateId));
  const storedLines = useChildRows('estimateLines', estimateId) ?? [];
  const { pricingTexts, line: openLine } = useStore(liveInput);

  const lines: PricedLine[] = storedLines.filter((line) => line.id !== openLine?.id);
  if (openLine?.priced) lines.push(openLine.priced);
  return calculateTotals(lines, { ...content, ...parsePricingTexts(pricingTexts).values });
}

function removePricingTexts({ liveInput }: Editor, names: string[]): PricingTexts {
  const entries = Object.entries(liveInput.getState().pricingTexts);
  const pricingTexts = Object.fromEntries(entries.filter(([name]) => !names.includes(name)));
  liveInput.setState({ pricingTexts });
  return pricingTexts;
}

/** Stores a choice such as the kind of discount. It replaces any text typed in the same fields. */
export function savePricingOptions(editor: Editor, patch: Partial<Pricing>): Promise<void> {
  return savePricing(editor.store, editor, removePricingTexts(editor, Object.keys(patch)), patch);
}

/** An amount starts at the current discount. The percentage is kept for switching back. */
export function switchDiscountKind(editor: Editor, isAmount: boolean): Promise<void> {
  const state = editor.store.state.getState();
  const content = selectEstimateContent(state, editor.estimateId);
  const lines = selectChildRows(state, 'estimateLines', editor.estimateId) ?? [];
  const discountAmount = isAmount ? calculateTotals(lines, content).discount : null;
  return savePricingOptions(editor, { discountPct: content.discountPct, discountAmount });
}

/** Binds a number field that saves on every keystroke. Zero shows as an empty field. */
export function usePricingField(
  editor: Editor,
  name: PricingFieldName,
): FieldBinding<string> & { onFocus: () => void; onBlur: () => void } {
  const { store, liveInput, pricingInputs } = editor;
  const reportError = useErrorReporter();
  const storedValue = useEstimateField(editor.estimateId, name);
  const typedText = useStore(liveInput, (input) => input.pricingTexts[name]);
  const [valueAtFocus, setValueAtFocus] = useState<Partial<Pricing> | null>(null);
  const isFocused = valueAtFocus !== null;

  // Once stored and left, the field follows the store again, and with it other devices.
  useEffect(() => {
    if (isFocused || typedText === undefined) return;
    const typedValue = parsePricingTexts({ [name]: typedText }).values[name];
    if (typedValue === storedValue) removePricingTexts(editor, [name]);
  }, [editor, name, isFocused, typedText, storedValue]);

  return {
    value: typedText ?? formatNumberText(storedValue || null, PRICING_FIELD_KINDS[name]),
    onChange(text) {
      const pricingTexts = { ...liveInput.getState().pricingTexts, [name]: text };
      liveInput.setState({ pricingTexts });
      // An invalid "825" must not leave the 82 that was stored on the way to it.
      const isInvalid = name in parsePricingTexts(pricingTexts).invalidTexts;
      savePricing(store, editor, pricingTexts, isInvalid ? { ...valueAtFocus } : {}).catch(
        reportError,
      );
    },
    onFocus: () => setValueAtFocus({ [name]: storedValue }),
    onBlur: () => setValueAtFocus(null),
    inputRef(input) {
      pricingInputs.set(name, input);
    },
  };
}
