import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/data/CardList';
import { SearchField } from '@/components/form/SearchField';
import { AppText } from '@/components/ui/AppText';
import { EmptyList } from '@/components/ui/EmptyList';
import { FilterChips } from '@/components/ui/FilterChips';
import { useJobList, type JobListItem, type JobListState } from '@/hooks/jobs/useJobList';
import { JOB_STAGES, type Job } from '@/models/job';
import { JOB_STATUS_LABELS } from '@/rules/jobStages';
import type { JobFilter } from '@/services/entities/jobList';
import { space } from '@/styles/tokens';
import { formatCount } from '@/utils/formatCount';

import { JobCard } from './JobCard';
import { NoMatchingJobs } from './NoMatchingJobs';

const FILTERS: JobFilter[] = ['active', ...JOB_STAGES];
const FILTER_LABELS: Record<JobFilter, string> = {
  ...JOB_STATUS_LABELS,
  active: 'Active',
  paid_archived: 'Archived',
};

interface JobListProps {
  selectedJobId?: string;
  onOpenJob: (job: Job) => void;
}

function EmptyJobList({ list }: { list: JobListState }): ReactElement {
  const matchCount = list.countMatches('active') + list.countMatches('paid_archived');
  if (matchCount === 0) return <NoMatchingJobs />;
  const subject = list.filter === 'active' ? 'No active jobs' : 'No jobs at this stage';
  return (
    <EmptyList
      icon="filter-list"
      title={list.query.trim() === '' ? subject : `${subject} match`}
      message="Choose another stage above, or add a new job."
    />
  );
}

/** Jobs grouped by stage, under the search field and the stage filter. */
export function JobList({ selectedJobId, onOpenJob }: JobListProps): ReactElement {
  const list = useJobList();
  const archivedCount = list.countMatches('paid_archived');
  const hasHiddenMatches =
    list.query.trim() !== '' && list.filter !== 'paid_archived' && archivedCount > 0;
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: FILTER_LABELS[value],
    count: list.countMatches(value),
  }));

  function renderItem(item: JobListItem): ReactElement {
    if ('jobs' in item) {
      return (
        <AppText variant="strong" role="heading" style={styles.heading}>
          {JOB_STATUS_LABELS[item.status]} <AppText tone="muted">({item.jobs.length})</AppText>
        </AppText>
      );
    }
    const isSelected = selectedJobId === undefined ? undefined : item.id === selectedJobId;
    return <JobCard job={item} isSelected={isSelected} onPress={onOpenJob} />;
  }

  return (
    <CardList
      items={list.items}
      renderItem={renderItem}
      empty={<EmptyJobList list={list} />}
      header={
        <>
          <SearchField label="Search jobs" value={list.query} onChange={list.setQuery} />
          <FilterChips options={filterOptions} value={list.filter} onChange={list.setFilter} />
          {hasHiddenMatches && (
            <AppButton
              variant="tinted"
              icon="inventory-2"
              label={`Show ${formatCount(archivedCount, 'archived job')}`}
              onPress={() => list.setFilter('paid_archived')}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
