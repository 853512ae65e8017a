import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { selectIsDirty } from '@/store/selectors';
import { sessionState } from '@/store/sessionState';

import { StatusPill } from './StatusPill';

/** Shown while the list row `rowId` has unsynced changes. Guests never see it. */
export function PendingPill({ rowId }: { rowId: string }): ReactElement | null {
  const hasAccount = useStore(sessionState, ({ session }) => session?.mode === 'account');
  const isDirty = useStoreSelector((state) => selectIsDirty(state, rowId));
  return hasAccount && isDirty ? <StatusPill label="Pending" color="grey" /> : null;
}
