import type { Routes } from '@/app/navigation/types';

import { PriceItemFormScreen } from './PriceItemFormScreen';
import { PriceListScreen } from './PriceListScreen';

export const PRICE_ROUTES: Routes = {
  PriceList: { path: 'prices', component: PriceListScreen },
  PriceItemForm: { path: 'prices/edit/:priceItemId?', component: PriceItemFormScreen },
};
