import type { Routes } from '@/app/navigation/types';

export const SETTINGS_ROUTES: Routes = {};
