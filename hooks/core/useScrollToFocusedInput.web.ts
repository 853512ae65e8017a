import type { FocusScrollProps } from './useScrollToFocusedInput';

/** Browsers keep the focused input in view themselves. */
export function useScrollToFocusedInput(): FocusScrollProps {
  return {};
}
