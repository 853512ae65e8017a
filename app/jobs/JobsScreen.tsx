import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/types';
import { AddButton } from '@/components/buttons/AddButton';
import { AppButton } from '@/components/buttons/AppButton';
import { Screen } from '@/components/layout/Screen';
import { EmptyList } from '@/components/ui/EmptyList';
import { EmptyState } from '@/components/ui/EmptyState';
import { createStylesHook } from '@/context/theme';
import { useIsTablet } from '@/hooks/core/useIsTablet';
import { useRow, useRows } from '@/hooks/core/useRows';
import type { Job } from '@/models/job';

import { JobDetail } from './JobDetail';
import { JobList } from './JobList';
import { useOpenNewJobForm } from './useOpenNewJobForm';

export function JobsScreen({ navigation, route }: TabScreenProps<'Jobs'>): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const hasJobs = useRows('jobs').length > 0;
  const selectedJob = useRow('jobs', isTablet ? route.params?.jobId : undefined);
  const openNewJobForm = useOpenNewJobForm();

  const openJob = useCallback(
    ({ id: jobId }: Job) => {
      if (isTablet) navigation.setParams({ jobId });
      else navigation.navigate('JobDetail', { jobId });
    },
    [isTablet, navigation],
  );

  if (!hasJobs) {
    return (
      <Screen title="Jobs">
        <EmptyList
          icon="work-outline"
          title="No jobs yet"
          message="Add a job, price it and send the estimate before you leave the site."
        >
          <AppButton label="New job" icon="add" onPress={openNewJobForm} />
        </EmptyList>
      </Screen>
    );
  }

  return (
    <View style={styles.panes}>
      <View style={isTablet ? styles.sidePane : styles.mainPane}>
        <Screen title="Jobs">
          <JobList selectedJobId={selectedJob?.id} onOpenJob={openJob} />
          <AddButton label="New job" onPress={openNewJobForm} />
        </Screen>
      </View>
      {selectedJob && <JobDetail key={selectedJob.id} job={selectedJob} onOpenJob={openJob} />}
      {isTablet && !selectedJob && (
        <Screen title="Job">
          <EmptyState
            icon="touch-app"
            title="Choose a job"
            message="Its customer, estimates, tools and photos appear here."
          />
        </Screen>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sidePane: { width: '45%', maxWidth: 420, borderRightWidth: 1, borderRightColor: palette.divider },
}));
