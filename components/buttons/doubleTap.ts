/** Browsers count consecutive taps in `detail`. Phones give each tap's time and position. */
export interface Tap {
  detail?: number;
  timestamp?: number;
  pageX: number;
  pageY: number;
}

const MAX_INTERVAL_MS = 500;
const MAX_DISTANCE = 24;

let previous: { controlId: string; tap: Tap } | undefined;

function isRepeatOf(first: Tap, second: Tap): boolean {
  if (first.timestamp === undefined || second.timestamp === undefined)
    return (second.detail ?? 1) > 1;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return second.timestamp - first.timestamp < MAX_INTERVAL_MS && distance < MAX_DISTANCE;
}

/**
 * Returns false for the second tap of a double tap when it lands on another control, such as the
 * Send button that a closing sheet's Done has just uncovered.
 */
export function acceptTap(controlId: string, tap: Tap): boolean {
  if (previous && previous.controlId !== controlId && isRepeatOf(previous.tap, tap)) return false;
  previous = { controlId, tap };
  return true;
}
