import type { Day } from '@/models/fields';
import { JOB_STAGES, type Job, type JobStage } from '@/models/job';

/** A job's stage as it is shown: a lost quote is archived, but is never called paid. */
export type JobStatus = JobStage | 'not_won';
export type StageFields = Pick<Job, 'stage' | 'notWon'>;

export const JOB_STATUSES: readonly JobStatus[] = [...JOB_STAGES, 'not_won'];

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  quotation: 'Quotation',
  planned: 'Planned',
  in_progress: 'In progress',
  completed: 'Completed',
  paid_archived: 'Paid and archived',
  not_won: 'Not won',
};

export function isJobArchived(job: StageFields): boolean {
  return job.stage === 'paid_archived';
}

export function getJobStatus(job: StageFields): JobStatus {
  return isJobArchived(job) && job.notWon ? 'not_won' : job.stage;
}

export function getStageFields(status: JobStatus): StageFields {
  return status === 'not_won'
    ? { stage: 'paid_archived', notWon: true }
    : { stage: status, notWon: false };
}

/** Returns undefined for the last stage. */
export function getNextStage(stage: JobStage): JobStage | undefined {
  return JOB_STAGES[JOB_STAGES.indexOf(stage) + 1];
}

/** True if the work is unfinished after its planned end date. */
export function isJobOverdue(job: Job, today: Day): boolean {
  const isFinished = job.stage === 'completed' || isJobArchived(job);
  return !isFinished && job.endDate !== null && job.endDate < today;
}
