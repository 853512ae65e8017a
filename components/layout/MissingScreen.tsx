import type { ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';

import { Screen } from './Screen';

interface MissingScreenProps {
  /** What was not found, such as "Job". */
  itemName: string;
  onBack: () => void;
}

/** Shown in place of a screen whose row is deleted or unknown. */
export function MissingScreen({ itemName, onBack }: MissingScreenProps): ReactElement {
  return (
    <Screen title={itemName} onBack={onBack}>
      <EmptyState
        icon="search-off"
        title={`${itemName} not found`}
        message="It was deleted, or it is not on this device."
      >
        <AppButton label="Go back" onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
