import type { ServiceRecord } from '@/models/serviceRecord';
import type { Tool, ToolStatus } from '@/models/tool';
import type { ToolEvent } from '@/models/toolEvent';

export const TOOL_STATUS_LABELS: Record<ToolStatus, string> = {
  available: 'Available',
  assigned: 'Assigned',
  in_service: 'In service',
  borrowed: 'Borrowed',
};

/** Returns why `tool` cannot be deleted, in the user's words, or null if it can. */
export function explainDeletionRefusal(tool: Tool): string | null {
  if (tool.status !== 'assigned' && tool.status !== 'borrowed') return null;
  const cause =
    tool.status === 'assigned' ? 'assigned to a job' : `borrowed by ${tool.borrowerName}`;
  return `It is ${cause}. Change its status to Available first.`;
}

/** True if closing `recordId` makes `tool` Available. `records` are the tool's own. */
export function isLastOpenService(
  tool: Tool,
  recordId: string | undefined,
  records: readonly ServiceRecord[],
): boolean {
  return tool.status === 'in_service' && !records.some(({ id, open }) => open && id !== recordId);
}

export function describeToolEvent(event: ToolEvent): string {
  const jobTitle = event.jobTitle ?? 'a job';
  if (event.toStatus === 'assigned') return `Assigned to ${jobTitle}`;
  if (event.toStatus === 'borrowed') return `Borrowed by ${event.borrowerName}`;
  if (event.toStatus === 'in_service') return 'Sent for service';
  if (event.fromStatus === 'assigned') return `Returned from ${jobTitle}`;
  if (event.fromStatus === 'borrowed') return `Returned by ${event.borrowerName}`;
  return 'Back from service';
}
