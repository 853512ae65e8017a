import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { createNewEstimateParams } from '@/app/estimates/newEstimate';
import type { ScreenProps } from '@/app/navigation/types';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { RestoredDraftNotice } from '@/components/form/RestoredDraftNotice';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { useIsTablet } from '@/hooks/core/useIsTablet';
import { useRow } from '@/hooks/core/useRows';
import { useJobForm } from '@/hooks/jobs/useJobForm';
import type { Job } from '@/models/job';

import { JobFields } from './JobFields';

interface JobFormProps extends ScreenProps<'JobForm'> {
  editedJob: Job | undefined;
}

function JobForm({ navigation, route, editedJob }: JobFormProps): ReactElement {
  const isTablet = useIsTablet();
  const { form, saveJob } = useJobForm(editedJob, route.params?.customerJobId);

  function showJobDetail(jobId: string): void {
    const isAboveTabs = navigation.getState().index === 1;
    if (isTablet && isAboveTabs) navigation.popTo('Tabs', { screen: 'Jobs', params: { jobId } });
    else if (editedJob) navigation.popTo('JobDetail', { jobId });
    else navigation.replace('JobDetail', { jobId });
  }

  async function saveAndShowJob(): Promise<void> {
    const job = await saveJob();
    if (job) showJobDetail(job.id);
  }

  async function saveAndAddEstimate(): Promise<void> {
    const job = await saveJob();
    if (!job) return;
    showJobDetail(job.id);
    // Browser history records one state per task, and Back needs an entry for the job.
    if (Platform.OS === 'web') await new Promise((resolve) => setTimeout(resolve));
    navigation.navigate('EstimateEditor', createNewEstimateParams(job.id));
  }

  return (
    <Screen
      title={editedJob ? 'Edit job' : 'New job'}
      onBack={navigation.goBack}
      footer={
        <ButtonBar
          secondary={{ label: 'Save', onPress: saveAndShowJob }}
          primary={{ label: 'Save and add estimate', onPress: saveAndAddEstimate }}
        />
      }
    >
      <ScrollArea>
        <RestoredDraftNotice form={form} />
        <JobFields form={form} editedJob={editedJob} />
      </ScrollArea>
    </Screen>
  );
}

export function JobFormScreen({ navigation, route }: ScreenProps<'JobForm'>): ReactElement {
  const { jobId, customerJobId } = route.params ?? {};
  const job = useRow('jobs', jobId);
  if (jobId !== undefined && !job)
    return <MissingScreen itemName="Job" onBack={navigation.goBack} />;
  return (
    <JobForm key={jobId ?? customerJobId} navigation={navigation} route={route} editedJob={job} />
  );
}
