import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EstimateCard } from '@/app/estimates/EstimateCard';
import { createNewEstimateParams } from '@/app/estimates/newEstimate';
import { AddTile } from '@/components/buttons/AddTile';
import { Section } from '@/components/layout/Section';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { selectJobEstimates } from '@/store/jobSelectors';

export function JobEstimatesSection({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation();
  const estimates = useStoreSelector((state) => selectJobEstimates(state, jobId));
  return (
    <Section title="Estimates">
      {estimates.map((estimate) => (
        <EstimateCard
          key={estimate.id}
          estimate={estimate}
          onPress={() => navigation.navigate('EstimateEditor', { estimateId: estimate.id })}
        />
      ))}
      <AddTile
        label="New estimate"
        onPress={() => navigation.navigate('EstimateEditor', createNewEstimateParams(jobId))}
      />
    </Section>
  );
}
