import type { Cents } from '@/models/fields';
import type { ServiceRecord } from '@/models/serviceRecord';
import type { Tool } from '@/models/tool';

import type { Period } from './costPeriods';
import { sumAmounts } from './money';
import { compareByName } from './names';

export interface ToolCost {
  /** The tool's id. */
  id: string;
  name: string;
  isDeleted: boolean;
  cost: Cents;
  recordCount: number;
}

export interface CostReport {
  total: Cents;
  /** Highest cost first, then by name. */
  toolCosts: ToolCost[];
}

function createToolCost(id: string, tool: Tool | undefined): ToolCost {
  // A record can be pulled before its tool.
  const name = tool?.name ?? 'Unknown tool';
  return { id, name, isDeleted: tool?.deleted ?? false, cost: 0, recordCount: 0 };
}

/** Sums the `records` dated in `period`, open or closed. `toolsById` includes deleted tools. */
export function buildCostReport(
  records: readonly ServiceRecord[],
  toolsById: ReadonlyMap<string, Tool>,
  period: Period,
): CostReport {
  const costsByToolId = new Map<string, ToolCost>();
  for (const { toolId, date, cost } of records) {
    if (date < period.startDay || date > period.endDay) continue;
    const toolCost = costsByToolId.get(toolId) ?? createToolCost(toolId, toolsById.get(toolId));
    toolCost.cost += cost;
    toolCost.recordCount += 1;
    costsByToolId.set(toolId, toolCost);
  }
  const toolCosts = [...costsByToolId.values()].sort(
    (left, right) => right.cost - left.cost || compareByName(left, right),
  );
  return { total: sumAmounts(toolCosts.map(({ cost }) => cost)), toolCosts };
}
