import { useState, type ReactElement } from 'react';

import { JobPickerSheet } from '@/app/jobs/JobPickerSheet';
import { useOpenNewJobForm } from '@/app/jobs/useOpenNewJobForm';
import type { TabScreenProps } from '@/app/navigation/types';
import { AddButton } from '@/components/buttons/AddButton';
import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/data/CardList';
import { SearchField } from '@/components/form/SearchField';
import { Screen } from '@/components/layout/Screen';
import { EmptyList } from '@/components/ui/EmptyList';
import { FilterChips } from '@/components/ui/FilterChips';
import { useEstimateList, type StatusFilter } from '@/hooks/estimates/useEstimateList';
import { ESTIMATE_STATUSES } from '@/models/estimate';

import { EstimateCard } from './EstimateCard';
import { ESTIMATE_STATUS_PILLS } from './labels';
import { createNewEstimateParams } from './newEstimate';

const FILTERS: StatusFilter[] = ['all', ...ESTIMATE_STATUSES];

export function EstimatesScreen({ navigation }: TabScreenProps<'Estimates'>): ReactElement {
  const openNewJobForm = useOpenNewJobForm();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [isPickingJob, setIsPickingJob] = useState(false);
  const { estimates, counts } = useEstimateList(query, filter);
  const hasNoEstimates = query === '' && counts.all === 0;
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: value === 'all' ? 'All' : ESTIMATE_STATUS_PILLS[value].label,
    count: counts[value],
  }));

  return (
    <Screen title="Estimates">
      <CardList
        items={estimates}
        renderItem={(estimate) => (
          <EstimateCard
            estimate={estimate}
            showJob
            onPress={() => navigation.navigate('EstimateEditor', { estimateId: estimate.id })}
          />
        )}
        header={
          hasNoEstimates ? undefined : (
            <>
              <SearchField label="Search estimates" value={query} onChange={setQuery} />
              <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
            </>
          )
        }
        empty={
          hasNoEstimates ? (
            <EmptyList
              icon="description"
              title="No estimates yet"
              message="Price a job line by line, then send it as a PDF."
            >
              <AppButton label="New estimate" icon="add" onPress={() => setIsPickingJob(true)} />
            </EmptyList>
          ) : (
            <EmptyList
              icon="search-off"
              title="No estimates match"
              message="Try another number, job, customer or status."
            />
          )
        }
      />
      {!hasNoEstimates && <AddButton label="New estimate" onPress={() => setIsPickingJob(true)} />}
      {isPickingJob && (
        <JobPickerSheet
          title="Estimate for which job?"
          onClose={() => setIsPickingJob(false)}
          onPick={(job) => {
            setIsPickingJob(false);
            navigation.navigate('EstimateEditor', createNewEstimateParams(job.id));
          }}
          onNewJob={() => {
            setIsPickingJob(false);
            openNewJobForm();
          }}
        />
      )}
    </Screen>
  );
}
