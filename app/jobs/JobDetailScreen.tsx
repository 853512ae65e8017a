import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { useRow } from '@/hooks/core/useRows';
import type { Job } from '@/models/job';

import { JobDetail } from './JobDetail';

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>): ReactElement {
  const job = useRow('jobs', route.params.jobId);

  function openJob({ id: jobId }: Job): void {
    // The first tap of a double tap takes the focus, so the second pushes nothing.
    if (navigation.isFocused()) navigation.push('JobDetail', { jobId });
  }

  if (!job) return <MissingScreen itemName="Job" onBack={navigation.goBack} />;
  return <JobDetail key={job.id} job={job} onOpenJob={openJob} onBack={navigation.goBack} />;
}
