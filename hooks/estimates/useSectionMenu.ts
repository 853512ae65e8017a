import { useCallback } from 'react';

import { useDialog } from '@/context/dialog';
import { useMenu } from '@/hooks/core/useMenu';
import type { EstimateSection } from '@/models/estimateSection';
import { deleteSection } from '@/services/entities/estimateSection';
import { selectChildRows } from '@/store/selectors';

import type { Editor } from './useEditor';

export function useSectionMenu(
  editor: Editor,
  onRename: (section: EstimateSection) => void,
  onReorder: (sectionId: string) => void,
): (section: EstimateSection) => Promise<void> {
  const showMenu = useMenu();
  const dialog = useDialog();

  return useCallback(
    (section) => {
      async function confirmDeletion(): Promise<void> {
        const lines = selectChildRows(
          editor.store.state.getState(),
          'estimateLines',
          editor.estimateId,
        );
        const lineAction = lines?.some((line) => line.sectionId === section.id)
          ? await dialog.askChoice({
              title: 'Delete this section?',
              message: `“${section.title}” still has lines.`,
              choices: [
                { value: 'keep', label: 'Keep its lines' },
                { value: 'delete', label: 'Delete its lines too', variant: 'danger' },
              ],
            })
          : 'keep';
        if (lineAction) await deleteSection(editor.store, editor, section.id, lineAction);
      }

      return showMenu(section.title, [
        { label: 'Rename section', onPress: () => onRename(section) },
        { label: 'Reorder lines', onPress: () => onReorder(section.id) },
        { label: 'Delete section', destructive: true, onPress: confirmDeletion },
      ]);
    },
    [dialog, editor, onRename, onReorder, showMenu],
  );
}
