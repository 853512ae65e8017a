import { useEffect, useLayoutEffect, useState } from 'react';

import { showErrorToast, showUndoToast } from '@/hooks/core/toast';
import { useFormState, type FormState } from '@/hooks/core/useFormState';
import { useStableHandlers } from '@/hooks/core/useStableHandlers';
import type { EstimateLine } from '@/models/estimateLine';
import type { LineType } from '@/models/fields';
import type { Measurement } from '@/models/measurement';
import type { LineTemplate } from '@/rules/lineTemplate';
import {
  getTypeChange,
  convertMeasuredQuantity,
  DEFAULT_UNITS,
  type MeasuredQuantity,
} from '@/rules/units';
import { addLines, updateLine } from '@/services/entities/estimateLine';
import {
  getLineDraftKey,
  setUnfinishedLine,
  type LineFormTarget,
} from '@/services/entities/unfinishedLine';
import { formatNumberText } from '@/services/numberText';

import {
  convertToLineValues,
  createBlankLineValues,
  isBlankLine,
  lineFormSchema,
  parsePricedLine,
  type LineFormValues,
} from './lineFormValues';
import type { Editor } from './useEditor';
import { deleteLineWithUndo, saveToPriceList } from './useLineActions';
import { createNewLineTarget } from './useLineSheet';

export interface LineFormOptions {
  editor: Editor;
  formTarget: LineFormTarget;
  /** Undefined for a new line. */
  storedLine: EstimateLine | undefined;
  /** Moves the form to another line, or closes it. */
  setFormTarget: (formTarget: LineFormTarget | null) => void;
}

export interface LineFormActions {
  changeType: (type: LineType) => void;
  changeUnit: (unit: string) => void;
  appendLineBreak: () => void;
  applyTemplate: (template: LineTemplate) => void;
  setIsMeasuring: (isMeasuring: boolean) => void;
  applyMeasurement: (measurement: Measurement, quantity: MeasuredQuantity) => void;
  saveAsPriceItem: () => Promise<void>;
  saveAndClose: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
  /** Saves a valid line, and keeps any other as unfinished. */
  closeForm: () => Promise<void>;
  deleteLine: () => Promise<void>;
}

interface LineForm {
  form: FormState<LineFormValues>;
  actions: LineFormActions;
  isMeasuring: boolean;
}

export function useLineForm({
  editor,
  formTarget,
  storedLine,
  setFormTarget,
}: LineFormOptions): LineForm {
  const { store, liveInput } = editor;
  const { lineId } = formTarget;
  const initialValues = storedLine
    ? convertToLineValues(storedLine)
    : createBlankLineValues(formTarget);
  const form = useFormState(initialValues, getLineDraftKey(editor.estimateId));
  const { values } = form;
  const [isMeasuring, setIsMeasuring] = useState(false);
  const hasInput = storedLine ? form.hasChanges : !isBlankLine(values);
  const isUnfinished = hasInput || isMeasuring;

  useLayoutEffect(() => {
    liveInput.setState({ line: { id: lineId, priced: parsePricedLine(values) } });
  }, [liveInput, lineId, values]);
  useLayoutEffect(() => () => liveInput.setState({ line: null }), [liveInput]);

  useEffect(() => {
    setUnfinishedLine(store, editor, isUnfinished ? formTarget : null).catch(showErrorToast);
  }, [store, editor, isUnfinished, formTarget]);

  async function discardAndClose(): Promise<void> {
    form.discardChanges();
    setFormTarget(null);
    await setUnfinishedLine(store, editor, null);
  }

  async function saveAndClose(): Promise<void> {
    if (!hasInput) return discardAndClose();
    const isSaved = await form.submitForm(lineFormSchema, (line, editedFields) =>
      storedLine
        ? updateLine(store, editor, lineId, editedFields)
        : addLines(store, editor, line.sectionId, [{ ...line, id: lineId }]),
    );
    if (isSaved) await discardAndClose();
  }

  async function saveAndAddAnother(): Promise<void> {
    if (!hasInput) return form.focusField('description');
    const line = form.validateValues(lineFormSchema, values);
    if (!line) return;

    // The form clears before the write ends, so that the next line's first keystrokes are kept.
    const pendingSave = addLines(store, editor, line.sectionId, [{ ...line, id: lineId }]);
    form.discardChanges();
    setFormTarget(createNewLineTarget(line.sectionId, line.type));
    form.focusField('description');
    try {
      await pendingSave;
    } catch (error) {
      form.setValues(values);
      throw error;
    }
  }

  const actions = useStableHandlers<LineFormActions>({
    changeType: (type) => form.setValues(storedLine ? { type } : getTypeChange(values, type)),
    changeUnit: (unit) => form.setValues({ unit }),
    appendLineBreak() {
      form.setValues({ description: `${values.description}\n` });
      form.focusField('description');
    },
    applyTemplate(template) {
      form.setValues({ ...template, unitPrice: formatNumberText(template.unitPrice, 'price') });
      if (values.measurement && template.unit !== values.unit) form.setValues({ qty: '' });
      form.focusField('qty');
    },
    setIsMeasuring,
    applyMeasurement(measurement, quantity) {
      const { qty, unit } = convertMeasuredQuantity(measurement, quantity, values.unit);
      form.setValues({ measurement, unit, qty: formatNumberText(qty, 'quantity') });
      setIsMeasuring(false);

      // A price for one unit would give a wrong total in another.
      const hasChosenUnit = storedLine || values.unit !== DEFAULT_UNITS[values.type];
      if (unit === values.unit || values.unitPrice === '' || !hasChosenUnit) return;
      form.setValues({ unitPrice: '' });
      form.showErrors({ unitPrice: `Enter the price per ${unit}.` });
    },
    async saveAsPriceItem() {
      const line = form.validateValues(lineFormSchema, values);
      if (line) await saveToPriceList(editor, line);
    },
    saveAndClose,
    saveAndAddAnother,
    async closeForm() {
      if (hasInput && !lineFormSchema.safeParse(values).success) return setFormTarget(null);
      await saveAndClose().finally(() => setFormTarget(null));
      if (!storedLine || !hasInput) return;
      const previousFields = lineFormSchema.parse(initialValues);
      showUndoToast('Line saved', () => updateLine(store, editor, lineId, previousFields));
    },
    async deleteLine() {
      await discardAndClose();
      await deleteLineWithUndo(editor, lineId);
    },
  });

  return { form, actions, isMeasuring };
}
