import { useState } from 'react';

import type { FieldControls, Focusable } from './useFieldControls';
import { useStableHandlers } from './useStableHandlers';

interface FieldHandlers {
  onChange: (value: unknown) => void;
  inputRef: (input: Focusable | null) => void;
  onNext?: () => void;
}

interface FormActions<Name extends string> extends Pick<
  FieldControls<Name>,
  'registerInput' | 'focusField'
> {
  setValue: (name: Name, value: unknown) => void;
}

/** Gives each field handlers that keep their identity, so that typing re-renders only that field. */
export function useFieldHandlers<Name extends string>(
  formActions: FormActions<Name>,
): (name: Name, nextName?: Name) => FieldHandlers {
  const actions = useStableHandlers(formActions);
  const [handlersByKey] = useState(() => new Map<string, FieldHandlers>());

  return (name, nextName) => {
    const key = `${name}/${nextName}`;
    const handlers = handlersByKey.get(key) ?? {
      onChange: (value) => actions.setValue(name, value),
      inputRef: (input) => actions.registerInput(name, input),
      onNext: nextName && (() => actions.focusField(nextName)),
    };
    handlersByKey.set(key, handlers);
    return handlers;
  };
}
