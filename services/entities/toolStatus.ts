import type { Job } from '@/models/job';
import type { RowFields } from '@/models/tables';
import type { Tool } from '@/models/tool';
import { hashText } from '@/rules/hash';
import type { StoreTransaction } from '@/store/StoreTransaction';

export type ToolStatusChange =
  | { status: 'available' }
  | { status: 'in_service' }
  | { status: 'assigned'; jobId: string }
  | { status: 'borrowed'; borrowerName: string };

type StatusFields = Pick<Tool, 'status' | 'jobId' | 'borrowerName'>;

export const AVAILABLE: StatusFields = { status: 'available', jobId: null, borrowerName: null };

/** The event names the new job or borrower or, when there is none, the previous one. */
async function buildEvent(
  transaction: StoreTransaction,
  tool: Tool,
  next: StatusFields,
): Promise<RowFields<'toolEvents'>> {
  const { jobId, borrowerName } = next.jobId !== null || next.borrowerName !== null ? next : tool;
  const job = jobId === null ? undefined : await transaction.getRow('jobs', jobId);
  return {
    toolId: tool.id,
    // Follows the tool's own stamps, so that history keeps its order if the clock is set back.
    at: Math.max(transaction.now, tool.updatedAt + 1),
    fromStatus: tool.status,
    toStatus: next.status,
    jobId,
    jobTitle: job?.title ?? null,
    borrowerName,
    note: '',
  };
}

/**
 * Writes the status and its event. `tool` must have been read in `transaction`.
 * A `change` that leaves the tool as it is writes nothing.
 */
export async function changeToolStatus(
  transaction: StoreTransaction,
  tool: Tool,
  change: ToolStatusChange,
): Promise<void> {
  const updated = await transaction.updateRow('tools', tool.id, { ...AVAILABLE, ...change });
  if (updated.updatedAt === tool.updatedAt) return;
  await transaction.insertRow('toolEvents', await buildEvent(transaction, tool, updated));
}

/** The id derives from the assignment, so devices that release it concurrently share one event. */
async function insertReleaseEvent(transaction: StoreTransaction, tool: Tool): Promise<void> {
  const events = await transaction.listChildRows('toolEvents', tool.id);
  const assignmentCount = events.filter(
    (event) => event.toStatus === 'assigned' && event.jobId === tool.jobId,
  ).length;
  const id = `release-${hashText(`${tool.id}/${tool.jobId}/${assignmentCount}`)}`;
  if (events.some((event) => event.id === id)) return;
  const event = await buildEvent(transaction, tool, AVAILABLE);
  await transaction.insertRow('toolEvents', { ...event, id });
}

/** Returns every tool assigned to `job` to Available, with one event each. */
export async function releaseJobTools(transaction: StoreTransaction, job: Job): Promise<void> {
  for (const tool of await transaction.listRows('tools')) {
    if (tool.jobId !== job.id) continue;
    await transaction.updateRow('tools', tool.id, AVAILABLE);
    await insertReleaseEvent(transaction, tool);
  }
}

/** Releases a tool whose job was deleted on another device. A concurrent user edit wins over it. */
export async function releaseToolAutomatically(
  transaction: StoreTransaction,
  tool: Tool,
): Promise<void> {
  await transaction.updateRowAutomatically('tools', tool.id, AVAILABLE);
  await insertReleaseEvent(transaction, tool);
}
