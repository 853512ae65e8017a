import type { Routes } from '@/app/navigation/types';

import { CompanyProfileScreen } from './CompanyProfileScreen';
import { DocumentSettingsScreen } from './DocumentSettingsScreen';
import { EstimateNumbersScreen } from './EstimateNumbersScreen';

export const SETTINGS_ROUTES: Routes = {
  CompanyProfile: { path: 'settings/company', component: CompanyProfileScreen },
  DocumentSettings: { path: 'settings/documents', component: DocumentSettingsScreen },
  EstimateNumbers: { path: 'settings/numbers', component: EstimateNumbersScreen },
};
