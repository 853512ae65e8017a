import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { JobPickerSheet } from '@/app/jobs/JobPickerSheet';
import { AppButton } from '@/components/buttons/AppButton';
import { useMenu } from '@/hooks/core/useMenu';
import { useToolActions } from '@/hooks/tools/useToolActions';
import type { Job } from '@/models/job';
import { TOOL_STATUSES, type ToolStatus } from '@/models/tool';
import { TOOL_STATUS_LABELS } from '@/rules/toolStatus';

import { BorrowerSheet } from './BorrowerSheet';

export function ChangeStatusButton({ toolId }: { toolId: string }): ReactElement {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const { returnTool, assignTool, startService } = useToolActions();
  const [openSheet, setOpenSheet] = useState<'job' | 'borrower' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function assignToJob(job: Job): Promise<void> {
    await assignTool(toolId, job.id);
    closeSheet();
  }

  async function openServiceRecord(): Promise<void> {
    const record = await startService(toolId);
    navigation.navigate('ServiceRecordForm', { toolId, recordId: record.id });
  }

  const handlers: Record<ToolStatus, () => unknown> = {
    available: () => returnTool(toolId),
    assigned: () => setOpenSheet('job'),
    in_service: openServiceRecord,
    borrowed: () => setOpenSheet('borrower'),
  };
  const menuItems = TOOL_STATUSES.map((status) => ({
    label: TOOL_STATUS_LABELS[status],
    onPress: handlers[status],
  }));

  return (
    <>
      <AppButton
        label="Change status"
        icon="swap-horiz"
        onPress={() => showMenu('Change status', menuItems)}
      />
      {openSheet === 'job' && (
        <JobPickerSheet title="Assign to which job?" onPick={assignToJob} onClose={closeSheet} />
      )}
      {openSheet === 'borrower' && <BorrowerSheet toolId={toolId} onClose={closeSheet} />}
    </>
  );
}
