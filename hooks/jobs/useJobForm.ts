import { useLocalStore } from '@/context/localStore';
import { useFormState, type FormState } from '@/hooks/core/useFormState';
import { useLeaveGuard } from '@/hooks/core/useLeaveGuard';
import { useRow } from '@/hooks/core/useRows';
import { jobFormSchema, type Job, type JobDetails } from '@/models/job';
import { createJob, updateJob } from '@/services/entities/jobs';

import { useJobCustomer } from './useJobCustomer';

const EMPTY_DETAILS: JobDetails = {
  title: '',
  customerName: '',
  customerPhone: '',
  customerEmail: '',
  customerTaxId: '',
  siteAddress: '',
  billingAddress: '',
  notes: '',
  startDate: null,
  endDate: null,
};

interface JobForm {
  form: FormState<JobDetails>;
  /** Resolves to undefined if a field is invalid or the form was already submitted. */
  saveJob: () => Promise<Job | undefined>;
}

/** Edits `job` or, without one, creates a job for the customer of the job `customerJobId`. */
export function useJobForm(job: Job | undefined, customerJobId: string | undefined): JobForm {
  const store = useLocalStore();
  const customer = useJobCustomer(useRow('jobs', customerJobId));
  const form = useFormState<JobDetails>(
    job ?? { ...EMPTY_DETAILS, ...customer?.details },
    job ? `job:${job.id}` : `newJob:${customerJobId ?? ''}`,
  );
  useLeaveGuard(form);

  async function saveJob(): Promise<Job | undefined> {
    let savedJob: Job | undefined;
    await form.submitForm(jobFormSchema, async (details, editedDetails) => {
      savedJob = await (job ? updateJob(store, job.id, editedDetails) : createJob(store, details));
    });
    return savedJob;
  }

  return { form, saveJob };
}
