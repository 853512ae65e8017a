import { useMemo, useState } from 'react';

import { useLocalStore } from '@/context/localStore';
import { TOOL_STATUSES, type Tool, type ToolStatus } from '@/models/tool';
import { TOOL_STATUS_LABELS } from '@/rules/toolStatus';
import { assertCanAddTool } from '@/services/entities/tool';
import { groupByKey } from '@/utils/collections';

import { useTools } from './useTools';

type ToolFilter = ToolStatus | 'all';

interface ToolList {
  hasTools: boolean;
  visibleTools: readonly Tool[];
  filter: ToolFilter;
  filterOptions: { value: ToolFilter; label: string; count: number }[];
  setFilter: (filter: ToolFilter) => void;
  /** Throws at the free limit. Otherwise clears the filter, so that the new tool will be listed. */
  prepareNewTool: () => void;
}

export function useToolList(): ToolList {
  const store = useLocalStore();
  const tools = useTools();
  const [filter, setFilter] = useState<ToolFilter>('all');
  const toolsByStatus = useMemo(() => groupByKey(tools, (tool) => tool.status), [tools]);

  return {
    hasTools: tools.length > 0,
    visibleTools: filter === 'all' ? tools : (toolsByStatus.get(filter) ?? []),
    filter,
    filterOptions: [
      { value: 'all', label: 'All', count: tools.length },
      ...TOOL_STATUSES.map((status) => ({
        value: status,
        label: TOOL_STATUS_LABELS[status],
        count: toolsByStatus.get(status)?.length ?? 0,
      })),
    ],
    setFilter,
    prepareNewTool() {
      assertCanAddTool(store);
      setFilter('all');
    },
  };
}
