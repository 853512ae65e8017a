import type { ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { ValueRow } from '@/components/data/ValueRow';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { useToday } from '@/hooks/core/useToday';
import { useJobValueText } from '@/hooks/jobs/useJobValueText';
import type { Job } from '@/models/job';
import { getNextStage, isJobOverdue, JOB_STATUS_LABELS } from '@/rules/jobStages';

import { JobStatusPill } from './JobStatusPill';
import { StageBar } from './StageBar';

/** Longer text would break inside a number at the large size on a 320 px screen. */
const MAX_LARGE_VALUE_LENGTH = 13;

interface JobSummaryCardProps {
  job: Job;
  onMoveToNextStage: () => void;
  onChangeStage: () => unknown;
}

export function JobSummaryCard({
  job,
  onMoveToNextStage,
  onChangeStage,
}: JobSummaryCardProps): ReactElement {
  const valueText = useJobValueText(job.id);
  const nextStage = getNextStage(job.stage);
  const isOverdue = isJobOverdue(job, useToday());
  const { formatDay } = getDeviceLocale();
  const stageMenuButton = { label: 'Set stage', onPress: onChangeStage };

  return (
    <Card>
      <Column gap="md">
        <Column gap="xs">
          <AppText variant="section" role="heading">
            {job.title}
          </AppText>
          {valueText !== '' && (
            <AppText
              variant={valueText.length > MAX_LARGE_VALUE_LENGTH ? 'section' : 'amount'}
              maxFontSizeMultiplier={1.3}
            >
              {valueText}
            </AppText>
          )}
          {job.startDate !== null && (
            <ValueRow label="Start date" value={formatDay(job.startDate)} />
          )}
          {job.endDate !== null && (
            <ValueRow label="Planned end date" value={formatDay(job.endDate)} />
          )}
        </Column>
        {/* This row never wraps, so the buttons stay in position between two taps. */}
        <Inline>
          <JobStatusPill job={job} />
          {nextStage && (
            <AppText
              variant={isOverdue ? 'label' : 'detail'}
              tone={isOverdue ? 'danger' : 'muted'}
              align="right"
              numberOfLines={1}
              fill
            >
              {isOverdue ? 'Overdue' : `Next: ${JOB_STATUS_LABELS[nextStage]}`}
            </AppText>
          )}
        </Inline>
        <StageBar job={job} />
        {nextStage ? (
          <ButtonBar
            // A new control for the last step, so that a double tap cannot mark the job paid.
            key={nextStage === 'paid_archived' ? 'archive' : 'advance'}
            secondary={stageMenuButton}
            primary={{ label: 'Move to next stage', onPress: onMoveToNextStage }}
          />
        ) : (
          <AppButton variant="secondary" {...stageMenuButton} />
        )}
      </Column>
    </Card>
  );
}
