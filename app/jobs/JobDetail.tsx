import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { JobPhotosSection } from '@/app/photos/JobPhotosSection';
import { JobToolsSection } from '@/app/tools/JobToolsSection';
import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { PendingPill } from '@/components/ui/PendingPill';
import { StatusPill } from '@/components/ui/StatusPill';
import { useMenu } from '@/hooks/core/useMenu';
import { useJobDeletion } from '@/hooks/jobs/useJobDeletion';
import { useJobStatusActions } from '@/hooks/jobs/useJobStatusActions';
import type { Job } from '@/models/job';
import { isJobArchived } from '@/rules/jobStages';

import { CustomerJobsSection } from './CustomerJobsSection';
import { CustomerSection } from './CustomerSection';
import { JobEstimatesSection } from './JobEstimatesSection';
import { JobSummaryCard } from './JobSummaryCard';

interface JobDetailProps {
  job: Job;
  onOpenJob: (job: Job) => void;
  /** Omitted beside the list on a tablet. Also called when the job is deleted. */
  onBack?: () => void;
}

export function JobDetail({ job, onOpenJob, onBack }: JobDetailProps): ReactElement {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const { changeStatus, moveToNextStage, showStageMenu } = useJobStatusActions(job);
  const confirmDeletion = useJobDeletion(job, onBack);

  function showJobMenu(): Promise<void> {
    return showMenu(job.title, [
      !isJobArchived(job) && { label: 'Close as not won', onPress: () => changeStatus('not_won') },
      { label: 'Delete job', destructive: true, onPress: confirmDeletion },
    ]);
  }

  return (
    <Screen
      title="Job"
      onBack={onBack}
      actions={
        <>
          <PendingPill rowId={job.id} />
          <IconButton
            icon="edit"
            label="Edit job"
            onPress={() => navigation.navigate('JobForm', { jobId: job.id })}
          />
          <IconButton icon="more-vert" tone="text" label="Job menu" onPress={showJobMenu} />
        </>
      }
    >
      <ScrollArea>
        <JobSummaryCard
          job={job}
          onMoveToNextStage={moveToNextStage}
          onChangeStage={showStageMenu}
        />
        <CustomerSection job={job} />
        <JobEstimatesSection jobId={job.id} />
        {job.notes !== '' && (
          <Section title="Notes" accessory={<StatusPill label="Private" color="grey" />}>
            <Card>
              <AppText selectable>{job.notes}</AppText>
            </Card>
          </Section>
        )}
        <JobToolsSection job={job} />
        <JobPhotosSection jobId={job.id} />
        <CustomerJobsSection job={job} onOpenJob={onOpenJob} />
      </ScrollArea>
    </Screen>
  );
}
