import type { Routes } from '@/app/navigation/types';

export const TOOL_ROUTES: Routes = {};
