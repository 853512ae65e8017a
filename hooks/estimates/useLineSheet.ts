import { useCallback, useState } from 'react';

import { useDialog } from '@/context/dialog';
import { createRandomId } from '@/device/randomId';
import type { LineType } from '@/models/fields';
import {
  discardUnfinishedLine,
  defineUnfinishedLine,
  type LineFormTarget,
} from '@/services/entities/unfinishedLine';
import { selectLocalValue } from '@/store/selectors';

import type { Editor } from './useEditor';

export interface LineSheetControls {
  /** Null while the sheet is closed. */
  formTarget: LineFormTarget | null;
  setFormTarget: (formTarget: LineFormTarget | null) => void;
  /** Opens the sheet, after the user has dealt with any other unfinished line. */
  openLine: (formTarget: LineFormTarget) => Promise<void>;
  /** Asks to finish or discard an unfinished line. Resolves to true if none remains. */
  resolveUnfinishedLine: () => Promise<boolean>;
}

export function createNewLineTarget(sectionId: string | null, type: LineType): LineFormTarget {
  return { lineId: createRandomId(), sectionId, type };
}

export function useLineSheet({ store, estimateId }: Editor): LineSheetControls {
  const dialog = useDialog();
  const [formTarget, setFormTarget] = useState(() =>
    selectLocalValue(store.state.getState(), defineUnfinishedLine(estimateId)),
  );

  const readUnfinishedLine = useCallback(
    () => store.read((reader) => reader.getLocalValue(defineUnfinishedLine(estimateId))),
    [store, estimateId],
  );

  const resolveUnfinishedLine = useCallback(async () => {
    const unfinishedLine = await readUnfinishedLine();
    if (!unfinishedLine) return true;
    const choice = await dialog.askChoice({
      title: 'One line is unfinished',
      message: 'Finish it or discard what you typed before you go on.',
      choices: [
        { value: 'finish', label: 'Finish line' },
        { value: 'discard', label: 'Discard line', variant: 'danger' },
      ],
    });
    if (choice === 'finish') setFormTarget(unfinishedLine);
    if (choice === 'discard') await discardUnfinishedLine(store, estimateId);
    return choice === 'discard';
  }, [dialog, readUnfinishedLine, store, estimateId]);

  const openLine = useCallback(
    async (nextTarget: LineFormTarget) => {
      const isUnfinishedLine = (await readUnfinishedLine())?.lineId === nextTarget.lineId;
      if (isUnfinishedLine || (await resolveUnfinishedLine())) setFormTarget(nextTarget);
    },
    [readUnfinishedLine, resolveUnfinishedLine],
  );

  return { formTarget, setFormTarget, openLine, resolveUnfinishedLine };
}
