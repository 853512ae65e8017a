import type { ComponentProps, ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { selectIsRestoring } from '@/services/sync/syncValues';

import { EmptyState } from './EmptyState';

/** The empty state of a list of the user's work, whose rows a restore may not have reached yet. */
export function EmptyList(props: ComponentProps<typeof EmptyState>): ReactElement {
  const isRestoring = useStoreSelector(selectIsRestoring);
  if (!isRestoring) return <EmptyState {...props} />;
  return (
    <EmptyState
      {...props}
      icon="cloud-sync"
      title="Your work is being restored"
      message="It appears here as it downloads. You can keep working meanwhile."
    />
  );
}
