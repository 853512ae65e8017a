import type { Routes } from '@/app/navigation/types';

export const JOB_ROUTES: Routes = {};
