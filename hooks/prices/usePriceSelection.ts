import { useDraft } from '@/hooks/core/useDraft';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { LineContent } from '@/models/estimateLine';
import { UserError } from '@/models/userError';
import { convertToLineTemplate } from '@/rules/lineTemplate';
import { parseNumberText } from '@/services/numberText';

interface SelectedItem {
  itemId: string;
  quantityText: string;
}

interface PriceSelection {
  selectedCount: number;
  /** The selected items whose quantity parses, in the order they were picked. */
  lines: LineContent[];
  getQuantityText: (itemId: string) => string | undefined;
  /** Null deselects the item. */
  setQuantityText: (itemId: string, quantityText: string | null) => void;
  /** Throws a UserError that names the first item with an invalid quantity. */
  assertValid: () => void;
  clearSelection: () => void;
}

/** `destinationId` is the section, or else the estimate, that the lines will be added to. */
export function usePriceSelection(destinationId: string): PriceSelection {
  const priceItems = useStoreSelector((state) => state.priceItems);
  const [draft, updateDraft] = useDraft<SelectedItem[]>(`priceSelection:${destinationId}`);

  const lines: LineContent[] = [];
  const errorMessages: string[] = [];
  for (const { itemId, quantityText } of draft ?? []) {
    const item = priceItems.get(itemId);
    if (!item || item.deleted) continue;
    const quantity = parseNumberText(quantityText, 'quantity');
    if (quantity.ok)
      lines.push({
        ...convertToLineTemplate(item),
        qty: quantity.value,
        taxPct: null,
        optional: false,
      });
    else errorMessages.push(`Check the quantity of ${item.name}. ${quantity.message}`);
  }

  return {
    selectedCount: lines.length + errorMessages.length,
    lines,
    getQuantityText: (itemId) => draft?.find((entry) => entry.itemId === itemId)?.quantityText,
    setQuantityText(itemId, quantityText) {
      updateDraft((entries) => {
        const entriesById = new Map(entries?.map((entry) => [entry.itemId, entry]));
        if (quantityText === null) entriesById.delete(itemId);
        else entriesById.set(itemId, { itemId, quantityText });
        return [...entriesById.values()];
      });
    },
    assertValid() {
      if (errorMessages.length > 0) throw new UserError(errorMessages[0]);
    },
    clearSelection: () => updateDraft(() => null),
  };
}
