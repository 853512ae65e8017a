import type { Routes } from '@/app/navigation/types';

export const ESTIMATE_ROUTES: Routes = {};
