import type { Routes } from '@/app/navigation/types';

export const PRO_ROUTES: Routes = {};
