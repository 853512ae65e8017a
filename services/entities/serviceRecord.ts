import type { ServiceDetails, ServiceRecord } from '@/models/serviceRecord';
import type { Tool } from '@/models/tool';
import { isLastOpenService } from '@/rules/toolStatus';
import type { LocalStore } from '@/store/localStore';
import { selectRows } from '@/store/selectors';
import type { RowPatch, StoreTransaction } from '@/store/StoreTransaction';
import { convertToDay } from '@/utils/days';

import { changeToolStatus } from './toolStatus';

/** Open records first, then the latest date first. */
export function compareServiceRecords(left: ServiceRecord, right: ServiceRecord): number {
  if (left.open !== right.open) return left.open ? -1 : 1;
  if (left.date !== right.date) return left.date > right.date ? -1 : 1;
  return right.updatedAt - left.updatedAt;
}

/**
 * Reads memory, which is much faster than scanning the table. Inside a commit, `store.state`
 * holds the rows as they were before it.
 */
function listOpenRecords(store: LocalStore, toolId: string): ServiceRecord[] {
  const records = selectRows(store.state.getState(), 'serviceRecords');
  return records.filter((record) => record.open && record.toolId === toolId);
}

/** Makes `tool` Available if it is in service and has no open record besides `recordId`. */
async function releaseServicedTool(
  store: LocalStore,
  transaction: StoreTransaction,
  tool: Tool,
  recordId: string,
): Promise<void> {
  if (!isLastOpenService(tool, recordId, listOpenRecords(store, tool.id))) return;
  await changeToolStatus(transaction, tool, { status: 'available' });
}

/** Puts the tool in service. Returns its latest open record, which is created if there is none. */
export function startService(store: LocalStore, toolId: string): Promise<ServiceRecord> {
  return store.commit(async (transaction) => {
    const tool = await transaction.requireRow('tools', toolId);
    await changeToolStatus(transaction, tool, { status: 'in_service' });
    const [openRecord] = listOpenRecords(store, toolId).sort(compareServiceRecords);
    if (openRecord) return openRecord;
    return transaction.insertRow('serviceRecords', {
      toolId,
      date: convertToDay(transaction.now),
      kind: 'repair',
      description: '',
      cost: 0,
      provider: '',
      open: true,
    });
  });
}

/** A closed record leaves the status alone, unless the tool is in service with no open record. */
export function createServiceRecord(
  store: LocalStore,
  fields: ServiceDetails & { open: boolean },
): Promise<ServiceRecord> {
  return store.commit(async (transaction) => {
    const tool = await transaction.requireRow('tools', fields.toolId);
    const record = await transaction.insertRow('serviceRecords', fields);
    if (!record.open) await releaseServicedTool(store, transaction, tool, record.id);
    return record;
  });
}

/** A tool in service becomes Available when its last open record is closed, moved or deleted. */
export function updateServiceRecord(
  store: LocalStore,
  recordId: string,
  patch: RowPatch<'serviceRecords'>,
): Promise<void> {
  return store.commit(async (transaction) => {
    const previous = await transaction.requireRow('serviceRecords', recordId);
    const tool = await transaction.requireRow('tools', previous.toolId);
    const nextTool = await transaction.requireRow('tools', patch.toolId ?? tool.id);
    const updated = await transaction.updateRow('serviceRecords', recordId, patch);
    if (!previous.open) return;

    if (nextTool.id !== tool.id) await releaseServicedTool(store, transaction, tool, recordId);
    if (!updated.open || updated.deleted) {
      await releaseServicedTool(store, transaction, nextTool, recordId);
    }
  });
}

export function deleteServiceRecord(store: LocalStore, recordId: string): Promise<void> {
  return updateServiceRecord(store, recordId, { deleted: true });
}
