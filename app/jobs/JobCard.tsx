import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InfoRow } from '@/components/data/InfoRow';
import { ItemCard } from '@/components/data/ItemCard';
import { AppText } from '@/components/ui/AppText';
import { PendingPill } from '@/components/ui/PendingPill';
import { getDeviceLocale } from '@/device/locale';
import { useToday } from '@/hooks/core/useToday';
import { useJobValueText } from '@/hooks/jobs/useJobValueText';
import type { Job } from '@/models/job';
import { isJobOverdue } from '@/rules/jobStages';
import { joinLines } from '@/utils/joinLines';

import { JobStatusPill } from './JobStatusPill';

interface JobCardProps {
  job: Job;
  isSelected?: boolean;
  onPress: (job: Job) => unknown;
}

function formatJobDates({ startDate, endDate }: Job, isOverdue: boolean): string {
  const { formatDay } = getDeviceLocale();
  if (endDate === null) return startDate === null ? '' : `From ${formatDay(startDate)}`;
  if (isOverdue) return `Overdue · due ${formatDay(endDate)}`;
  if (startDate === null) return `Until ${formatDay(endDate)}`;
  if (startDate === endDate) return formatDay(startDate);
  return `${formatDay(startDate)} – ${formatDay(endDate)}`;
}

/** Separate from the card, because `useToday` re-renders on every change of screen focus. */
function JobDatesRow({ job }: { job: Job }): ReactElement | null {
  const isOverdue = isJobOverdue(job, useToday());
  const text = formatJobDates(job, isOverdue);
  if (text === '') return null;
  return <InfoRow icon={isOverdue ? 'event-busy' : 'event'} text={text} isWarning={isOverdue} />;
}

export const JobCard = memo(function JobCard({
  job,
  isSelected,
  onPress,
}: JobCardProps): ReactElement {
  const valueText = useJobValueText(job.id);
  return (
    <ItemCard
      title={job.title}
      isSelected={isSelected}
      onPress={() => onPress(job)}
      accessory={
        <>
          <PendingPill rowId={job.id} />
          <JobStatusPill job={job} />
        </>
      }
    >
      <InfoRow icon="person" text={job.customerName}>
        {valueText !== '' && (
          <AppText variant="strong" align="right" style={styles.value}>
            {valueText}
          </AppText>
        )}
      </InfoRow>
      {job.siteAddress !== '' && <InfoRow icon="place" text={joinLines(job.siteAddress)} />}
      <JobDatesRow job={job} />
    </ItemCard>
  );
});

const styles = StyleSheet.create({ value: { maxWidth: '70%' } });
