import { useRef } from 'react';
import type * as z from 'zod/mini';

import { useDraft } from './useDraft';
import { useFieldControls, type FieldControls, type Focusable } from './useFieldControls';
import { useFieldHandlers } from './useFieldHandlers';

type FieldName<Values> = keyof Values & string;

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  inputRef?: (input: Focusable | null) => void;
  /** Makes the keyboard's return key "Next". */
  onNext?: () => void;
}

export interface FormState<Values> extends FieldControls<FieldName<Values>> {
  values: Values;
  hasChanges: boolean;
  setValues: (patch: Partial<Values>) => void;
  /** The props that connect a kit field to `name`. Its Next key focuses `nextName`. */
  bindField: <Name extends FieldName<Values>>(
    name: Name,
    nextName?: FieldName<Values>,
  ) => FieldBinding<Values[Name]>;
  /**
   * Validates, then calls `save` with all parsed values and with only those that the user edited.
   * Resolves to true on success, after which further submits are ignored until the next edit.
   */
  submitForm: <Output extends object>(
    schema: z.ZodMiniType<Output>,
    save: (values: Output, editedValues: Partial<Output>) => Promise<unknown>,
  ) => Promise<boolean>;
  /** For a form that closes. `resetValues` is for one that stays open. */
  discardChanges: () => void;
  resetValues: () => void;
  /** True from a successful submit or a discard until the next edit. */
  isFinished: () => boolean;
}

/** Form values as the user's edits over `initialValues`. Edits are stored under `draftKey`. */
export function useFormState<Values extends object>(
  initialValues: Values,
  draftKey: string | null,
): FormState<Values> {
  const controls = useFieldControls<FieldName<Values>>();
  const [edits, updateEdits] = useDraft<Partial<Values>>(draftKey);
  const isFinishedRef = useRef(false);
  const isSavingRef = useRef(false);

  const values = { ...initialValues, ...edits };
  const editedNames = Object.keys(edits ?? {}) as FieldName<Values>[];

  function setValues(patch: Partial<Values>): void {
    isFinishedRef.current = false;
    updateEdits((current) => ({ ...current, ...patch }));
    controls.clearErrors(Object.keys(patch) as FieldName<Values>[]);
  }

  const getFieldHandlers = useFieldHandlers<FieldName<Values>>({
    setValue: (name, value) => setValues({ [name]: value } as Partial<Values>),
    registerInput: controls.registerInput,
    focusField: controls.focusField,
  });

  function finishForm(): void {
    isFinishedRef.current = true;
    updateEdits(() => null);
  }

  return {
    ...controls,
    values,
    hasChanges: editedNames.some((name) => values[name] !== initialValues[name]),
    setValues,
    bindField: (name, nextName) => ({
      value: values[name],
      error: controls.errors[name],
      ...getFieldHandlers(name, nextName),
    }),
    async submitForm(schema, save) {
      if (isFinishedRef.current || isSavingRef.current) return false;
      const parsedValues = controls.validateValues(schema, values);
      if (!parsedValues) return false;

      const editedEntries = Object.entries(parsedValues).filter(([name]) => name in (edits ?? {}));
      isSavingRef.current = true;
      try {
        await save(parsedValues, Object.fromEntries(editedEntries) as Partial<typeof parsedValues>);
      } finally {
        isSavingRef.current = false;
      }
      finishForm();
      return true;
    },
    discardChanges: finishForm,
    resetValues: () => updateEdits(() => null),
    isFinished: () => isFinishedRef.current,
  };
}
