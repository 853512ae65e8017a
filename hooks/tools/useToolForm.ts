import * as z from 'zod/mini';

import { useLocalStore } from '@/context/localStore';
import { useFormState, type FormState } from '@/hooks/core/useFormState';
import { useLeaveGuard } from '@/hooks/core/useLeaveGuard';
import { toolDetailsSchema, type Tool } from '@/models/tool';
import { createTool, updateTool } from '@/services/entities/tool';
import { createNumberTextSchema, formatNumberText } from '@/services/numberText';

const toolFormSchema = z.extend(toolDetailsSchema, {
  purchasePrice: createNumberTextSchema('price', null),
});

interface ToolForm {
  form: FormState<z.input<typeof toolFormSchema>>;
  /** Resolves to the saved tool, or to null when a field is invalid. */
  saveTool: () => Promise<Tool | null>;
}

/** Edits `tool`, or a new tool when it is undefined. */
export function useToolForm(tool: Tool | undefined): ToolForm {
  const store = useLocalStore();
  const form = useFormState(
    {
      name: tool?.name ?? '',
      serial: tool?.serial ?? '',
      purchaseDate: tool?.purchaseDate ?? null,
      purchasePrice: formatNumberText(tool?.purchasePrice ?? null, 'price'),
    },
    `tool:${tool?.id ?? 'new'}`,
  );
  useLeaveGuard(form);

  async function saveTool(): Promise<Tool | null> {
    let savedTool: Tool | null = null;
    await form.submitForm(toolFormSchema, async (details, editedDetails) => {
      savedTool = await (tool
        ? updateTool(store, tool.id, editedDetails)
        : createTool(store, details));
    });
    return savedTool;
  }

  return { form, saveTool };
}
