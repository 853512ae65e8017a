import { useState, type ReactElement } from 'react';

import { AddTile } from '@/components/buttons/AddTile';
import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/data/CardList';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { useJobCustomer } from '@/hooks/jobs/useJobCustomer';
import type { Job } from '@/models/job';

import { JobCard } from './JobCard';
import { useOpenNewJobForm } from './useOpenNewJobForm';

const MAX_INLINE_JOBS = 3;

interface CustomerJobsSectionProps {
  job: Job;
  onOpenJob: (job: Job) => void;
}

export function CustomerJobsSection({ job, onOpenJob }: CustomerJobsSectionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherJobs = useJobCustomer(job)?.jobs.filter(({ id }) => id !== job.id) ?? [];
  const openNewJobForm = useOpenNewJobForm(job.id);

  function openJob(otherJob: Job): void {
    setIsSheetOpen(false);
    onOpenJob(otherJob);
  }

  function renderJob(otherJob: Job): ReactElement {
    return <JobCard key={otherJob.id} job={otherJob} onPress={openJob} />;
  }

  return (
    <Section title="Customer's other jobs">
      {otherJobs.length === 0 && <AppText tone="muted">This is their only job so far.</AppText>}
      {otherJobs.slice(0, MAX_INLINE_JOBS).map(renderJob)}
      {otherJobs.length > MAX_INLINE_JOBS && (
        <AppButton
          variant="link"
          label={`Show all ${otherJobs.length}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <AddTile label="New job for this customer" onPress={openNewJobForm} />
      {isSheetOpen && (
        <BottomSheet title={job.customerName} isFullHeight onClose={() => setIsSheetOpen(false)}>
          <CardList items={otherJobs} renderItem={renderJob} />
        </BottomSheet>
      )}
    </Section>
  );
}
