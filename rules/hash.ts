/** A 64-bit non-cryptographic hash, as 16 hex digits. Stored rows depend on its exact output. */
export function hashText(text: string): string {
  let high = 0x811c9dc5;
  let low = 0x9e3779b9;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    high = Math.imul(high ^ codeUnit, 0x01000193);
    low = Math.imul(low ^ codeUnit, 0x85ebca6b);
    low ^= low >>> 15;
  }
  return [high, low].map((word) => (word >>> 0).toString(16).padStart(8, '0')).join('');
}
