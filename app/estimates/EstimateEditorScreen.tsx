import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useRow } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { useLineGroups } from '@/hooks/estimates/useEditor';
import { selectIsEstimateIncomplete } from '@/store/selectors';

import { EstimateEditor } from './editor/EstimateEditor';

export function EstimateEditorScreen({
  navigation,
  route,
}: ScreenProps<'EstimateEditor'>): ReactElement {
  const { estimateId } = route.params;
  const storedJobId = useStoreSelector((state) => state.estimates.get(estimateId)?.jobId);
  const isDeleted = useStoreSelector((state) => state.estimates.get(estimateId)?.deleted);
  const isIncomplete = useStoreSelector((state) => selectIsEstimateIncomplete(state, estimateId));
  const job = useRow('jobs', storedJobId ?? route.params.jobId);
  const groups = useLineGroups(estimateId);

  if (!job || isDeleted) return <MissingScreen itemName="Estimate" onBack={navigation.goBack} />;
  if (groups && !isIncomplete) {
    return (
      <EstimateEditor
        key={estimateId}
        estimateId={estimateId}
        job={job}
        groups={groups}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title="Estimate" onBack={navigation.goBack}>
      {isIncomplete ? (
        <EmptyState
          icon="sync"
          title="Still syncing"
          message="This estimate opens as soon as all of its lines have arrived. That needs a connection."
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
