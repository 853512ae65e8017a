import type { Routes } from '@/app/navigation/types';

import { ServiceRecordScreen } from './ServiceRecordScreen';
import { ToolDetailScreen } from './ToolDetailScreen';
import { ToolFormScreen } from './ToolFormScreen';

export const TOOL_ROUTES: Routes = {
  ToolForm: { path: 'tools/edit', component: ToolFormScreen },
  ToolDetail: { path: 'tools/:toolId', component: ToolDetailScreen },
  ServiceRecordForm: { path: 'tools/:toolId/service', component: ServiceRecordScreen },
};
