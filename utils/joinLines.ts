/** Puts multi-line `text`, such as an address, on one line with commas between its lines. */
export function joinLines(text: string): string {
  const lines = text.split('\n').map((line) => line.trim().replace(/,$/, ''));
  return lines.filter(Boolean).join(', ');
}
