import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { LoadingState } from '@/components/ui/LoadingState';
import { useRow } from '@/hooks/core/useRows';
import { useLineGroups } from '@/hooks/estimates/useEditor';

import { ReorderView } from './ReorderView';

export function ReorderScreen({ navigation, route }: ScreenProps<'ReorderLines'>): ReactElement {
  const { estimateId, itemId } = route.params;
  const estimate = useRow('estimates', estimateId);
  const groups = useLineGroups(estimateId);
  if (!estimate) return <MissingScreen itemName="Estimate" onBack={navigation.goBack} />;
  if (!groups) return <LoadingState />;
  return (
    <ReorderView
      target={{ estimateId, jobId: estimate.jobId }}
      groups={groups}
      initialItemId={itemId}
      onClose={navigation.goBack}
    />
  );
}
