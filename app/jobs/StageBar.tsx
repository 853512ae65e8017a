import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { JOB_STAGES, type Job } from '@/models/job';
import { getJobStatus, JOB_STATUS_LABELS } from '@/rules/jobStages';
import { radius, space } from '@/styles/tokens';

/** One segment per stage, filled up to the job's. A job that was not won fills none. */
export function StageBar({ job }: { job: Job }): ReactElement {
  const styles = useStyles();
  const status = getJobStatus(job);
  const filledCount = status === 'not_won' ? 0 : JOB_STAGES.indexOf(status) + 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Stage"
      aria-valuemin={0}
      aria-valuemax={JOB_STAGES.length}
      aria-valuenow={filledCount}
      aria-valuetext={JOB_STATUS_LABELS[status]}
      style={styles.bar}
    >
      {JOB_STAGES.map((stage, index) => (
        <View key={stage} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: palette.divider },
  filledSegment: { backgroundColor: palette.accentFill },
}));
