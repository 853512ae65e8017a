import { useState } from 'react';
import type * as z from 'zod/mini';

export interface Focusable {
  focus(): void;
}

export interface FieldControls<Name extends string> {
  errors: Partial<Record<Name, string>>;
  /** Shows `errors` and focuses the first field that has one. */
  showErrors: (errors: Partial<Record<Name, string>>) => void;
  clearErrors: (names: Name[]) => void;
  /** Returns the parsed `values`, or shows each field's first issue and returns null. */
  validateValues: <Output>(schema: z.ZodMiniType<Output>, values: unknown) => Output | null;
  registerInput: (name: Name, input: Focusable | null) => void;
  focusField: (name: Name) => void;
}

/** The errors and focus of a group of fields, wherever their values are kept. */
export function useFieldControls<Name extends string>(): FieldControls<Name> {
  type Errors = Partial<Record<Name, string>>;
  const [errors, setErrors] = useState<Errors>({});
  const [inputs] = useState(() => new Map<Name, Focusable | null>());

  function showErrors(nextErrors: Errors): void {
    setErrors(nextErrors);
    // Inputs register in mount order, which is their order on screen.
    const [, firstInvalidInput] = [...inputs].find(([name]) => nextErrors[name]) ?? [];
    firstInvalidInput?.focus();
  }

  return {
    errors,
    showErrors,
    clearErrors(names) {
      if (!names.some((name) => errors[name])) return;
      const remainingErrors = { ...errors };
      for (const name of names) delete remainingErrors[name];
      setErrors(remainingErrors);
    },
    validateValues(schema, values) {
      const result = schema.safeParse(values);
      const nextErrors: Errors = {};
      for (const issue of result.error?.issues ?? []) {
        nextErrors[issue.path[0] as Name] ??= issue.message;
      }
      showErrors(nextErrors);
      return result.success ? result.data : null;
    },
    registerInput(name, input) {
      inputs.set(name, input);
    },
    focusField: (name) => inputs.get(name)?.focus(),
  };
}
