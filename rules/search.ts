// Letters that Unicode normalization does not decompose.
const BASE_LETTERS: Record<string, string> = {
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ø: 'o',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  '’': "'",
  '”': '"',
  '×': 'x',
};
const NON_DECOMPOSING = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes case and accents from `text`. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(NON_DECOMPOSING, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a predicate on normalized text: it contains every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
