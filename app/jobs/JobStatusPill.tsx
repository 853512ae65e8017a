import type { ReactElement } from 'react';

import { StatusPill } from '@/components/ui/StatusPill';
import type { Job } from '@/models/job';
import { getJobStatus, JOB_STATUS_LABELS, type JobStatus } from '@/rules/jobStages';
import type { PillColor } from '@/styles/palettes';

const STATUS_COLORS: Record<JobStatus, PillColor> = {
  quotation: 'amber',
  planned: 'blue',
  in_progress: 'orange',
  completed: 'green',
  paid_archived: 'grey',
  not_won: 'red',
};

export function JobStatusPill({ job }: { job: Job }): ReactElement {
  const status = getJobStatus(job);
  return <StatusPill label={JOB_STATUS_LABELS[status]} color={STATUS_COLORS[status]} />;
}
