import type { ServiceDetails, ServiceRecord } from '@/models/serviceRecord';
import type { LocalStore } from '@/store/localStore';
import type { RowPatch, StoreTransaction } from '@/store/StoreTransaction';
import { convertToDay } from '@/utils/days';

import { changeToolStatus } from './toolStatus';

/** Open records first, then the latest date first. */
export function compareServiceRecords(left: ServiceRecord, right: ServiceRecord): number {
  if (left.open !== right.open) return left.open ? -1 : 1;
  if (left.date !== right.date) return left.date > right.date ? -1 : 1;
  return right.updatedAt - left.updatedAt;
}

async function listOpenRecords(
  transaction: StoreTransaction,
  toolId: string,
): Promise<ServiceRecord[]> {
  const records = await transaction.listRows('serviceRecords');
  return records.filter((record) => record.toolId === toolId && record.open);
}

/** Makes the tool Available if it is in service and has no open record left. */
async function releaseServicedTool(transaction: StoreTransaction, toolId: string): Promise<void> {
  const tool = await transaction.getRow('tools', toolId);
  if (tool?.status !== 'in_service' || tool.deleted) return;
  if ((await listOpenRecords(transaction, toolId)).length > 0) return;
  await changeToolStatus(transaction, tool, { status: 'available' });
}

/** Puts the tool in service. Returns its latest open record, which is created if there is none. */
export function startService(store: LocalStore, toolId: string): Promise<ServiceRecord> {
  return store.commit(async (transaction) => {
    const tool = await transaction.requireRow('tools', toolId);
    await changeToolStatus(transaction, tool, { status: 'in_service' });
    const [openRecord] = (await listOpenRecords(transaction, toolId)).sort(compareServiceRecords);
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

/** Never changes the tool's status. */
export function createServiceRecord(
  store: LocalStore,
  fields: ServiceDetails & { open: boolean },
): Promise<ServiceRecord> {
  return store.commit(async (transaction) => {
    await transaction.requireRow('tools', fields.toolId);
    return transaction.insertRow('serviceRecords', fields);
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
    await transaction.requireRow('tools', patch.toolId ?? previous.toolId);
    await transaction.updateRow('serviceRecords', recordId, patch);
    if (previous.open) await releaseServicedTool(transaction, previous.toolId);
  });
}

export function deleteServiceRecord(store: LocalStore, recordId: string): Promise<void> {
  return updateServiceRecord(store, recordId, { deleted: true });
}
