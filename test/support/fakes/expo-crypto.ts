import { randomFillSync } from 'node:crypto';

export function getRandomValues(array) {
  return randomFillSync(array);
}
