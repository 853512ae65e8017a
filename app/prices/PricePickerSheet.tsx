import { useState, type ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { IconButton } from '@/components/buttons/IconButton';
import { CardList } from '@/components/data/CardList';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { SearchField } from '@/components/form/SearchField';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { useEstimateField, type Editor } from '@/hooks/estimates/useEditor';
import { usePriceItemsByRecency } from '@/hooks/prices/usePriceItems';
import { usePriceSelection } from '@/hooks/prices/usePriceSelection';
import { calculateSubtotal } from '@/rules/totals';
import { addLines } from '@/services/entities/estimateLine';

import { NoPrices } from './NoPrices';
import { PricePickerRow } from './PricePickerRow';

interface PricePickerSheetProps {
  editor: Editor;
  sectionId: string | null;
  onOpenPriceList: () => void;
  onClose: () => void;
}

export function PricePickerSheet({
  editor,
  sectionId,
  onOpenPriceList,
  onClose,
}: PricePickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const items = usePriceItemsByRecency(query);
  const selection = usePriceSelection(sectionId ?? editor.estimateId);
  const currency = useEstimateField(editor.estimateId, 'currency');
  const { selectedCount, lines } = selection;
  const hasItems = items.length > 0 || query !== '';

  function clearAndClose(): void {
    selection.clearSelection();
    onClose();
  }

  async function addSelectedLines(): Promise<void> {
    selection.assertValid();
    await addLines(editor.store, editor, sectionId, lines);
    clearAndClose();
  }

  return (
    <BottomSheet
      title="From price list"
      isFullHeight
      onClose={onClose}
      actions={<IconButton icon="edit" label="Edit price list" onPress={onOpenPriceList} />}
      footer={
        selectedCount > 0 && (
          <>
            <Inline>
              <AppText variant="detail" tone="muted" numberOfLines={2} fill>
                {lines.map((line) => line.description).join(' · ')}
              </AppText>
              <AppText variant="strong">
                {getDeviceLocale().formatMoney(calculateSubtotal(lines), currency)}
              </AppText>
            </Inline>
            <ButtonBar
              secondary={{ label: 'Cancel', onPress: clearAndClose }}
              primary={{
                label: selectedCount === 1 ? 'Add 1 line' : `Add ${selectedCount} lines`,
                onPress: addSelectedLines,
              }}
            />
          </>
        )
      }
    >
      <CardList
        items={items}
        header={
          hasItems ? (
            <SearchField label="Search prices" value={query} onChange={setQuery} />
          ) : undefined
        }
        renderItem={(item) => (
          <PricePickerRow
            item={item}
            currency={currency}
            quantityText={selection.getQuantityText(item.id)}
            onChange={(quantityText) => selection.setQuantityText(item.id, quantityText)}
          />
        )}
        empty={
          <NoPrices query={query}>
            <AppButton label="Open price list" onPress={onOpenPriceList} />
          </NoPrices>
        }
      />
    </BottomSheet>
  );
}
