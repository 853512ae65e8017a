import { useMemo } from 'react';

import { useChildRows, useRows } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { ServiceRecord } from '@/models/serviceRecord';
import type { Tool } from '@/models/tool';
import type { ToolEvent } from '@/models/toolEvent';
import { compareServiceRecords } from '@/services/entities/serviceRecord';

/** Unlike `useRow`, also returns a deleted tool, which Costs still opens. */
export function useToolIncludingDeleted(toolId: string): Tool | undefined {
  return useStoreSelector((state) => state.tools.get(toolId));
}

/** Newest first. Returns undefined until the events are loaded. */
export function useToolEvents(toolId: string): ToolEvent[] | undefined {
  const events = useChildRows('toolEvents', toolId);
  return useMemo(() => events && [...events].sort((left, right) => right.at - left.at), [events]);
}

export function useServiceRecords(toolId: string): ServiceRecord[] {
  const records = useRows('serviceRecords');
  return useMemo(
    () => records.filter((record) => record.toolId === toolId).sort(compareServiceRecords),
    [records, toolId],
  );
}
