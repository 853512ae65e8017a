import { useMemo, useState } from 'react';

import type { FormState } from '@/hooks/core/useFormState';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Job, JobDetails } from '@/models/job';
import { mergeCustomerDetails, type Customer } from '@/rules/customers';
import { suggestCustomers } from '@/services/entities/jobCustomers';
import { selectJobs } from '@/store/jobSelectors';

/** As many as fit above a phone's keyboard. */
const PAGE_SIZE = 3;

interface CustomerSuggestions {
  customers: Customer[];
  hasMore: boolean;
  showMore: () => void;
  changeName: (name: string) => void;
  chooseCustomer: (customer: Customer) => void;
}

/** Suggests earlier customers from the first keystroke in the name field until one is chosen. */
export function useCustomerSuggestions(
  form: FormState<JobDetails>,
  editedJob: Job | undefined,
): CustomerSuggestions {
  const jobs = useStoreSelector(selectJobs);
  const otherJobs = useMemo(
    () => (editedJob ? jobs.filter((job) => job.id !== editedJob.id) : jobs),
    [jobs, editedJob],
  );
  const [visibleCount, setVisibleCount] = useState(0);
  const { customerName, siteAddress } = form.values;
  const matches = useMemo(
    () => (visibleCount > 0 ? suggestCustomers(otherJobs, customerName, visibleCount + 1) : []),
    [otherJobs, customerName, visibleCount],
  );

  return {
    customers: matches.slice(0, visibleCount),
    hasMore: matches.length > visibleCount,
    showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
    changeName(name) {
      setVisibleCount(PAGE_SIZE);
      form.setValues({ customerName: name });
    },
    chooseCustomer(customer) {
      setVisibleCount(0);
      const details = mergeCustomerDetails(form.values, customer.details, jobs);
      // Changing a saved job's customer does not move its site.
      form.setValues(editedJob?.siteAddress ? { ...details, siteAddress } : details);
    },
  };
}
