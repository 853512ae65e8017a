import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { AppButton } from '@/components/buttons/AppButton';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { Screen } from '@/components/layout/Screen';
import { LoadingState } from '@/components/ui/LoadingState';
import { useRow } from '@/hooks/core/useRows';
import { useLineGroups } from '@/hooks/estimates/useEditor';

import { ReorderList } from './ReorderList';

export function ReorderScreen({ navigation, route }: ScreenProps<'ReorderLines'>): ReactElement {
  const { estimateId, itemId } = route.params;
  const estimate = useRow('estimates', estimateId);
  const groups = useLineGroups(estimateId);
  if (!estimate) return <MissingScreen itemName="Estimate" onBack={navigation.goBack} />;

  return (
    <Screen
      title="Reorder lines"
      onBack={navigation.goBack}
      footer={<AppButton label="Done" onPress={navigation.goBack} />}
    >
      {groups ? (
        <ReorderList
          target={{ estimateId, jobId: estimate.jobId }}
          groups={groups}
          initialItemId={itemId}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
