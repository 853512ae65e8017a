import type { Tool, ToolDetails } from '@/models/tool';
import { UserError } from '@/models/userError';
import { explainDeletionRefusal } from '@/rules/toolStatus';
import type { LocalStore } from '@/store/localStore';
import { selectRows } from '@/store/selectors';

import { assertCanAddItem } from '../limits';
import { AVAILABLE, changeToolStatus, type ToolStatusChange } from './toolStatus';

/** The check before the form opens. `createTool` repeats it against the stored rows. */
export function assertCanAddTool(store: LocalStore): void {
  assertCanAddItem('tools', selectRows(store.state.getState(), 'tools').length);
}

export function createTool(store: LocalStore, details: ToolDetails): Promise<Tool> {
  return store.commit(async (transaction) => {
    assertCanAddItem('tools', (await transaction.listRows('tools')).length);
    return transaction.insertRow('tools', { ...details, ...AVAILABLE });
  });
}

export function updateTool(
  store: LocalStore,
  toolId: string,
  patch: Partial<ToolDetails>,
): Promise<Tool> {
  return store.commit(async (transaction) => {
    await transaction.requireRow('tools', toolId);
    return transaction.updateRow('tools', toolId, patch);
  });
}

/** The tool's service records stay, and still count in cost reports. */
export function deleteTool(store: LocalStore, toolId: string): Promise<void> {
  return store.commit(async (transaction) => {
    const refusal = explainDeletionRefusal(await transaction.requireRow('tools', toolId));
    if (refusal !== null) throw new UserError(refusal);
    await transaction.deleteRow('tools', toolId);
  });
}

/** For In service use `startService`, which also provides the service record. */
export function setToolStatus(
  store: LocalStore,
  toolId: string,
  change: Exclude<ToolStatusChange, { status: 'in_service' }>,
): Promise<void> {
  return store.commit(async (transaction) => {
    if (change.status === 'assigned') await transaction.requireRow('jobs', change.jobId);
    await changeToolStatus(transaction, await transaction.requireRow('tools', toolId), change);

    // `startService` opens a blank record, which is of no use if it was never filled in.
    for (const record of selectRows(store.state.getState(), 'serviceRecords')) {
      const isBlank = record.open && record.cost === 0 && !record.description && !record.provider;
      if (record.toolId === toolId && isBlank)
        await transaction.deleteRow('serviceRecords', record.id);
    }
  });
}
