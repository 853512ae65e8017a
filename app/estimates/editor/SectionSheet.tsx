import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { ButtonBar } from '@/components/buttons/ButtonBar';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { useFormState } from '@/hooks/core/useFormState';
import type { Editor } from '@/hooks/estimates/useEditor';
import { estimateSectionSchema, type EstimateSection } from '@/models/estimateSection';
import { addSection, renameSection } from '@/services/entities/estimateSection';

const sectionFormSchema = z.object({
  title: estimateSectionSchema.shape.title,
  includesUnsectionedLines: z.boolean(),
});

interface SectionSheetProps {
  editor: Editor;
  /** Null for a new section. */
  section: EstimateSection | null;
  hasUnsectionedLines: boolean;
  onClose: () => void;
}

export function SectionSheet({
  editor,
  section,
  hasUnsectionedLines,
  onClose,
}: SectionSheetProps): ReactElement {
  const form = useFormState(
    { title: section?.title ?? '', includesUnsectionedLines: false },
    `section:${section?.id ?? editor.estimateId}`,
  );

  async function saveSection(): Promise<void> {
    const isSaved = await form.submitForm(sectionFormSchema, (values) =>
      section
        ? renameSection(editor.store, editor, section.id, values.title)
        : addSection(editor.store, editor, values),
    );
    if (isSaved) onClose();
  }

  function cancelEditing(): void {
    form.discardChanges();
    onClose();
  }

  return (
    <BottomSheet
      title={section ? 'Rename section' : 'New section'}
      onClose={onClose}
      footer={
        <ButtonBar
          secondary={{ label: 'Cancel', onPress: cancelEditing }}
          primary={{ label: 'Save', onPress: saveSection }}
        />
      }
    >
      <ScrollArea>
        <TextField
          label="Section name"
          placeholder="Demolition, Tiling, Kitchen…"
          autoFocus
          onSubmit={saveSection}
          {...form.bindField('title')}
        />
        {!section && hasUnsectionedLines && (
          <SwitchRow
            label="Move the lines so far into it"
            {...form.bindField('includesUnsectionedLines')}
          />
        )}
      </ScrollArea>
    </BottomSheet>
  );
}
