import type { Routes } from '@/app/navigation/types';

export const PRICE_ROUTES: Routes = {};
