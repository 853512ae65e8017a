import { MAX_NAME_LENGTH } from '@/models/fields';
import type { PriceItemFields } from '@/models/priceItem';
import { UserError } from '@/models/userError';
import type { LineTemplate } from '@/rules/lineTemplate';
import { assertCanAddItem } from '@/services/limits';
import type { LocalStore } from '@/store/localStore';
import { selectRows } from '@/store/selectors';

export function assertCanAddPriceItem(store: LocalStore): void {
  assertCanAddItem('priceItems', selectRows(store.state.getState(), 'priceItems').length);
}

export async function createPriceItem(store: LocalStore, fields: PriceItemFields): Promise<void> {
  await store.commit((transaction) => {
    assertCanAddPriceItem(store);
    return transaction.insertRow('priceItems', fields);
  });
}

export async function updatePriceItem(
  store: LocalStore,
  id: string,
  patch: Partial<PriceItemFields>,
): Promise<void> {
  await store.commit((transaction) => transaction.updateRow('priceItems', id, patch));
}

export function deletePriceItem(store: LocalStore, id: string): Promise<void> {
  return store.commit((transaction) => transaction.deleteRow('priceItems', id));
}

/** Updates the price of the item with the same name, type and unit, or else creates one. */
export async function saveLineAsPriceItem(
  store: LocalStore,
  { description, type, unit, unitPrice: defaultPrice }: LineTemplate,
): Promise<'created' | 'updated'> {
  const name = description.replace(/\s+/g, ' ');
  if ([...name].length > MAX_NAME_LENGTH) {
    throw new UserError(
      `A price item's name has at most ${MAX_NAME_LENGTH} characters. Shorten the description to save it.`,
    );
  }
  const existingItem = selectRows(store.state.getState(), 'priceItems').find(
    (item) => item.name === name && item.type === type && item.unit === unit,
  );
  if (existingItem) await updatePriceItem(store, existingItem.id, { defaultPrice });
  else await createPriceItem(store, { name, type, unit, defaultPrice });
  return existingItem ? 'updated' : 'created';
}
