import { useState, type ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/data/CardList';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { SearchField } from '@/components/form/SearchField';
import { EmptyList } from '@/components/ui/EmptyList';
import { useJobChoices } from '@/hooks/jobs/useJobChoices';
import type { Job } from '@/models/job';

import { JobCard } from './JobCard';
import { NoMatchingJobs } from './NoMatchingJobs';

interface JobPickerSheetProps {
  title: string;
  /** Also offers archived jobs, after the active ones. */
  includeArchived?: boolean;
  onPick: (job: Job) => unknown;
  onClose: () => void;
  /** Adds a "New job" button. See `useOpenNewJobForm`. */
  onNewJob?: () => unknown;
}

/** The caller unmounts the sheet, also after `onPick` and `onNewJob`. */
export function JobPickerSheet({
  title,
  includeArchived = false,
  onPick,
  onClose,
  onNewJob,
}: JobPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const jobs = useJobChoices(query, includeArchived);
  const hasChoices = jobs.length > 0 || query !== '';

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isFullHeight={hasChoices}
      footer={
        onNewJob && (
          <AppButton
            label="New job"
            icon="add"
            variant={hasChoices ? 'tinted' : 'primary'}
            onPress={onNewJob}
          />
        )
      }
    >
      {hasChoices ? (
        <CardList
          items={jobs}
          renderItem={(job) => <JobCard job={job} onPress={onPick} />}
          header={<SearchField label="Search jobs" value={query} onChange={setQuery} />}
          empty={<NoMatchingJobs />}
        />
      ) : (
        <EmptyList
          icon="work-outline"
          title={includeArchived ? 'No jobs yet' : 'No active jobs'}
          message={onNewJob ? 'Add the job first.' : 'Add a job on the Jobs tab first.'}
        />
      )}
    </BottomSheet>
  );
}
