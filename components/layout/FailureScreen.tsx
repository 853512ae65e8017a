import type { ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';

import { Screen } from './Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  onBack?: () => void;
}

export function FailureScreen({
  title,
  message,
  onRetry,
  onBack,
}: FailureScreenProps): ReactElement {
  return (
    <Screen title="Chalkbid" onBack={onBack}>
      <EmptyState icon="error-outline" title={title} message={message}>
        <AppButton label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
