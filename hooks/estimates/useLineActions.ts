import { useMemo } from 'react';

import { showToast, showUndoToast } from '@/hooks/core/toast';
import { useMenu } from '@/hooks/core/useMenu';
import type { EstimateLine } from '@/models/estimateLine';
import type { LineTemplate } from '@/rules/lineTemplate';
import { duplicateLine, setLineDeleted, updateLine } from '@/services/entities/estimateLine';
import { saveLineAsPriceItem } from '@/services/entities/priceItem';

import type { Editor } from './useEditor';

export interface LineActions {
  showLineMenu: (line: EstimateLine) => Promise<void>;
  toggleOptional: (line: EstimateLine) => Promise<void>;
}

export async function deleteLineWithUndo(editor: Editor, lineId: string): Promise<void> {
  await setLineDeleted(editor.store, editor, lineId, true);
  showUndoToast('Line deleted', () => setLineDeleted(editor.store, editor, lineId, false));
}

export async function saveToPriceList({ store }: Editor, line: LineTemplate): Promise<void> {
  const outcome = await saveLineAsPriceItem(store, line);
  showToast(outcome === 'created' ? 'Saved to your price list' : 'Price list updated');
}

/** The result keeps its identity as long as `onReorder` does, so that rows can be memoized. */
export function useLineActions(editor: Editor, onReorder: (lineId: string) => void): LineActions {
  const showMenu = useMenu();
  return useMemo(() => {
    const toggleOptional = (line: EstimateLine): Promise<void> =>
      updateLine(editor.store, editor, line.id, { optional: !line.optional });
    return {
      toggleOptional,
      showLineMenu: (line) =>
        showMenu([...line.description].slice(0, 60).join(''), [
          { label: 'Duplicate line', onPress: () => duplicateLine(editor.store, editor, line.id) },
          { label: 'Reorder lines', onPress: () => onReorder(line.id) },
          {
            label: line.optional ? 'Include in total' : 'Make optional',
            onPress: () => toggleOptional(line),
          },
          { label: 'Save to price list', onPress: () => saveToPriceList(editor, line) },
          {
            label: 'Delete line',
            destructive: true,
            onPress: () => deleteLineWithUndo(editor, line.id),
          },
        ]),
    };
  }, [editor, onReorder, showMenu]);
}
