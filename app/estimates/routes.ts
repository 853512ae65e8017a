import type { Routes } from '@/app/navigation/types';

import { EstimateEditorScreen } from './EstimateEditorScreen';
import { EstimateTermsScreen } from './EstimateTermsScreen';
import { PreviewScreen } from './preview/PreviewScreen';
import { ReorderScreen } from './reorder/ReorderScreen';

export const ESTIMATE_ROUTES: Routes = {
  EstimateEditor: { path: 'estimates/:estimateId', component: EstimateEditorScreen },
  EstimatePreview: { path: 'estimates/:estimateId/preview', component: PreviewScreen },
  EstimateTerms: { path: 'estimates/:estimateId/terms', component: EstimateTermsScreen },
  ReorderLines: { path: 'estimates/:estimateId/reorder', component: ReorderScreen },
};
