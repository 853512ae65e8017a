import type { ReactElement } from 'react';

import { ButtonBar } from '@/components/buttons/ButtonBar';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { TextField } from '@/components/form/TextField';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { useBorrowerForm } from '@/hooks/tools/useBorrowerForm';

interface BorrowerSheetProps {
  toolId: string;
  onClose: () => void;
}

export function BorrowerSheet({ toolId, onClose }: BorrowerSheetProps): ReactElement {
  const { nameField, lendTool } = useBorrowerForm(toolId);

  async function saveAndClose(): Promise<void> {
    if (await lendTool()) onClose();
  }

  return (
    <BottomSheet
      title="Who is borrowing it?"
      onClose={onClose}
      footer={
        <ButtonBar
          secondary={{ label: 'Cancel', onPress: onClose }}
          primary={{ label: 'Save', onPress: saveAndClose }}
        />
      }
    >
      <ScrollArea>
        <TextField
          label="Borrower name"
          autoFocus
          selectTextOnFocus
          autoCapitalize="words"
          autoCorrect={false}
          onSubmit={saveAndClose}
          {...nameField}
        />
      </ScrollArea>
    </BottomSheet>
  );
}
