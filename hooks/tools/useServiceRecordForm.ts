import { useState } from 'react';
import * as z from 'zod/mini';

import { useDialog } from '@/context/dialog';
import { useLocalStore } from '@/context/localStore';
import { showToast } from '@/hooks/core/toast';
import { useFormState, type FormState } from '@/hooks/core/useFormState';
import { useLeaveGuard } from '@/hooks/core/useLeaveGuard';
import { useRow } from '@/hooks/core/useRows';
import type { Day } from '@/models/fields';
import { serviceDetailsSchema, type ServiceRecord } from '@/models/serviceRecord';
import type { Tool } from '@/models/tool';
import { isLastOpenService } from '@/rules/toolStatus';
import {
  createServiceRecord,
  deleteServiceRecord,
  updateServiceRecord,
} from '@/services/entities/serviceRecord';
import { createNumberTextSchema, formatNumberText } from '@/services/numberText';
import { getToday } from '@/utils/days';

import { useServiceRecords } from './useToolDetail';

// The cost is often unknown until the tool is back, so an empty field means zero.
const serviceFormSchema = z.extend(serviceDetailsSchema, {
  cost: createNumberTextSchema('price', 0),
});

type ServiceFormValues = Omit<z.input<typeof serviceFormSchema>, 'date'> & { date: Day | null };

interface ServiceRecordForm {
  form: FormState<ServiceFormValues>;
  /** A new record is open only for a tool in service. For any other tool it logs past work. */
  isOpen: boolean;
  /** True if closing or deleting the record makes its tool Available. */
  releasesTool: boolean;
  saveRecord: () => Promise<void>;
  saveAndCloseRecord: () => Promise<void>;
  confirmAndDeleteRecord: (recordId: string) => Promise<void>;
}

/** Edits `record`, or a new record for `tool` when it is undefined. */
export function useServiceRecordForm(
  tool: Tool,
  record: ServiceRecord | undefined,
  closeScreen: () => void,
): ServiceRecordForm {
  const store = useLocalStore();
  const dialog = useDialog();
  const [today] = useState(getToday);
  const form = useFormState<ServiceFormValues>(
    {
      toolId: tool.id,
      date: record?.date ?? today,
      kind: record?.kind ?? 'repair',
      description: record?.description ?? '',
      cost: formatNumberText(record?.cost || null, 'price'),
      provider: record?.provider ?? '',
    },
    record ? `serviceRecord:${record.id}` : `newServiceRecord:${tool.id}`,
  );
  useLeaveGuard(form);

  const selectedTool = useRow('tools', form.values.toolId) ?? tool;
  const toolRecords = useServiceRecords(form.values.toolId);
  const isOpen = record ? record.open : selectedTool.status === 'in_service';
  const releasesTool = isOpen && isLastOpenService(selectedTool, record?.id, toolRecords);

  async function submitRecord(overrides: { open?: false }): Promise<void> {
    const isSaved = await form.submitForm(serviceFormSchema, (details, editedDetails) =>
      record
        ? updateServiceRecord(store, record.id, { ...editedDetails, ...overrides })
        : createServiceRecord(store, { ...details, open: isOpen, ...overrides }),
    );
    if (isSaved) closeScreen();
  }

  async function confirmAndDeleteRecord(recordId: string): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: 'Delete this service record?',
      message: releasesTool
        ? 'Its cost leaves Costs, and the tool becomes Available.'
        : 'Its cost leaves Costs.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    form.discardChanges();
    closeScreen();
    await deleteServiceRecord(store, recordId);
    showToast('Service record deleted');
  }

  return {
    form,
    isOpen,
    releasesTool,
    saveRecord: () => submitRecord({}),
    saveAndCloseRecord: () => submitRecord({ open: false }),
    confirmAndDeleteRecord,
  };
}
