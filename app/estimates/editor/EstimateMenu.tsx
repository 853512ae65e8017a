import { useState, type ReactElement } from 'react';

import { JobPickerSheet } from '@/app/jobs/JobPickerSheet';
import { IconButton } from '@/components/buttons/IconButton';
import { useDialog } from '@/context/dialog';
import { useMenu } from '@/hooks/core/useMenu';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Editor } from '@/hooks/estimates/useEditor';
import { useStatusActions } from '@/hooks/estimates/useStatusActions';
import { deleteEstimate } from '@/services/entities/estimate';
import { selectStatusById } from '@/store/estimateSelectors';

interface EstimateMenuProps {
  editor: Editor;
  number: string;
  runWhenReady: (action: () => unknown) => Promise<void>;
  onDuplicate: (jobId: string) => Promise<void>;
  onDeleted: () => void;
}

export function EstimateMenu({
  editor,
  number,
  runWhenReady,
  onDuplicate,
  onDeleted,
}: EstimateMenuProps): ReactElement {
  const showMenu = useMenu();
  const dialog = useDialog();
  const statusActions = useStatusActions(editor);
  const status = useStoreSelector((state) => selectStatusById(state, editor.estimateId));
  const isDecided = status === 'accepted' || status === 'rejected';
  const [isPickingJob, setIsPickingJob] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: `Delete ${number}?`,
      message: 'Its lines and sent versions go with it. Its number will not be used again.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteEstimate(editor.store, editor.estimateId);
    onDeleted();
  }

  function showEstimateMenu(): Promise<void> {
    return showMenu(number, [
      status !== 'accepted' && { label: 'Mark as accepted', onPress: statusActions.markAccepted },
      status !== 'rejected' && { label: 'Mark as rejected', onPress: statusActions.markRejected },
      isDecided && { label: 'Mark as undecided', onPress: statusActions.markUndecided },
      status === 'draft' && {
        label: 'Mark as sent',
        onPress: () => runWhenReady(statusActions.markSent),
      },
      status === 'sent' && { label: 'Mark as not sent', onPress: statusActions.markNotSent },
      { label: 'Duplicate', onPress: () => onDuplicate(editor.jobId) },
      { label: 'Duplicate to another job', onPress: () => setIsPickingJob(true) },
      { label: 'Delete estimate', destructive: true, onPress: confirmDeletion },
    ]);
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        label="Estimate actions"
        tone="text"
        onPress={showEstimateMenu}
      />
      {isPickingJob && (
        <JobPickerSheet
          title="Duplicate to which job?"
          onClose={() => setIsPickingJob(false)}
          onPick={(job) => {
            setIsPickingJob(false);
            return onDuplicate(job.id);
          }}
        />
      )}
    </>
  );
}
