import type { Routes } from '@/app/navigation/types';

export const AUTH_ROUTES: Routes = {};
