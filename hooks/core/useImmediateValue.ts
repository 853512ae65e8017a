import { startTransition, useOptimistic } from 'react';

/**
 * Wraps `value` and `onChange` so that a change is rendered in the same commit as its event.
 * Inside an Overlay, `value` arrives one commit later, and a native control that sees the old
 * value in between reverts the change: a text input then loses its caret and autocorrection.
 */
export function useImmediateValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [immediateValue, setImmediateValue] = useOptimistic(value);

  function changeValue(nextValue: Value): void {
    startTransition(() => setImmediateValue(nextValue));
    onChange(nextValue);
  }

  return [immediateValue, changeValue];
}
