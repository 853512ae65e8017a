import { useDialog } from '@/context/dialog';
import { useLocalStore } from '@/context/localStore';
import { showToast } from '@/hooks/core/toast';
import type { ServiceRecord } from '@/models/serviceRecord';
import type { Tool } from '@/models/tool';
import { explainDeletionRefusal } from '@/rules/toolStatus';
import { startService } from '@/services/entities/serviceRecord';
import { deleteTool, setToolStatus } from '@/services/entities/tool';

interface ToolActions {
  returnTool: (toolId: string) => Promise<void>;
  assignTool: (toolId: string, jobId: string) => Promise<void>;
  startService: (toolId: string) => Promise<ServiceRecord>;
  /** `closeScreen` runs before the write, so that the screen does not change as it slides away. */
  confirmAndDeleteTool: (tool: Tool, closeScreen: () => void) => Promise<void>;
}

export function useToolActions(): ToolActions {
  const store = useLocalStore();
  const dialog = useDialog();

  async function confirmAndDeleteTool(tool: Tool, closeScreen: () => void): Promise<void> {
    const refusal = explainDeletionRefusal(tool);
    if (refusal !== null) {
      await dialog.showMessage("This tool can't be deleted yet", refusal);
      return;
    }
    const isConfirmed = await dialog.askConfirmation({
      title: 'Delete this tool?',
      message: `“${tool.name}” leaves your tools. Its service costs stay in Costs.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    closeScreen();
    await deleteTool(store, tool.id);
    showToast('Tool deleted');
  }

  return {
    returnTool: (toolId) => setToolStatus(store, toolId, { status: 'available' }),
    assignTool: (toolId, jobId) => setToolStatus(store, toolId, { status: 'assigned', jobId }),
    startService: (toolId) => startService(store, toolId),
    confirmAndDeleteTool,
  };
}
