import type { Routes } from '@/app/navigation/types';

import { JobDetailScreen } from './JobDetailScreen';
import { JobFormScreen } from './JobFormScreen';

export const JOB_ROUTES: Routes = {
  JobDetail: { path: 'jobs/:jobId', component: JobDetailScreen },
  JobForm: { path: 'job-form', component: JobFormScreen },
};
