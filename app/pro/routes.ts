import type { Routes } from '@/app/navigation/types';

import { UpgradeScreen } from './UpgradeScreen';

export const PRO_ROUTES: Routes = { Upgrade: { path: 'upgrade', component: UpgradeScreen } };
