import { useState, type ReactElement } from 'react';

import { formatUnitPrice, LINE_TYPE_LABELS } from '@/app/estimates/labels';
import type { ScreenProps } from '@/app/navigation/types';
import { AddButton } from '@/components/buttons/AddButton';
import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/data/CardList';
import { InfoRow } from '@/components/data/InfoRow';
import { ItemCard } from '@/components/data/ItemCard';
import { SearchField } from '@/components/form/SearchField';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { PendingPill } from '@/components/ui/PendingPill';
import { useLocalStore } from '@/context/localStore';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { usePriceItems } from '@/hooks/prices/usePriceItems';
import { assertCanAddPriceItem } from '@/services/entities/priceItem';
import { selectCompany } from '@/store/selectors';

import { NoPrices } from './NoPrices';

const TYPE_ICONS = { labor: 'engineering', material: 'inventory-2' } as const;

export function PriceListScreen({ navigation }: ScreenProps<'PriceList'>): ReactElement {
  const store = useLocalStore();
  const { currency } = useStoreSelector(selectCompany);
  const [query, setQuery] = useState('');
  const items = usePriceItems(query);
  const hasItems = query !== '' || items.length > 0;

  function openNewItem(): void {
    assertCanAddPriceItem(store);
    navigation.navigate('PriceItemForm');
  }

  return (
    <Screen title="Price list" onBack={navigation.goBack}>
      <CardList
        items={items}
        header={
          hasItems ? (
            <SearchField label="Search prices" value={query} onChange={setQuery} />
          ) : undefined
        }
        renderItem={(item) => (
          <ItemCard
            title={item.name}
            accessory={<PendingPill rowId={item.id} />}
            onPress={() => navigation.navigate('PriceItemForm', { priceItemId: item.id })}
          >
            <InfoRow icon={TYPE_ICONS[item.type]} text={LINE_TYPE_LABELS[item.type]}>
              <AppText variant="strong">
                {formatUnitPrice(item.defaultPrice, item.unit, currency)}
              </AppText>
            </InfoRow>
          </ItemCard>
        )}
        empty={
          <NoPrices query={query}>
            <AppButton label="New price item" icon="add" onPress={openNewItem} />
          </NoPrices>
        }
      />
      {hasItems && <AddButton label="New price item" onPress={openNewItem} />}
    </Screen>
  );
}
