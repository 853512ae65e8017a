import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <EmptyState
        icon="settings"
        title="No settings yet"
        message="Your settings will appear here."
      />
    </Screen>
  );
}
