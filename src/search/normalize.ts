// The result of `normalizeForSearch` is stored in `prompts.search_text`, so a change to these rules
// needs a migration that recomputes that column.

/** Combining Latin accents, the nukta, ZWNJ and ZWJ. */
const IGNORED_CHARACTER = /[\u0300-\u036F]|\u093C|\u200C|\u200D/g;

/** Latin letters with an accent, and Devanagari letters with a nukta. */
const PRECOMPOSED_LETTER = /[\u00C0-\u024F\u1E00-\u1EFF\u0929\u0931\u0934\u0958-\u095F]/g;

const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '\u0901': '\u0902', // chandrabindu to anusvara
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ς: 'σ', // `toLowerCase` chooses between these by position in the word
};
const EQUIVALENT_CHARACTER = new RegExp(Object.keys(EQUIVALENT_CHARACTERS).join('|'), 'g');

/**
 * Removes or replaces each character independently of its neighbors. A substring of `text` therefore
 * stays a substring after both are normalized, and search never finds less than a plain comparison.
 */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .replace(PRECOMPOSED_LETTER, letter => letter.normalize('NFD'))
    .replace(IGNORED_CHARACTER, '')
    .replace(EQUIVALENT_CHARACTER, character => EQUIVALENT_CHARACTERS[character] ?? character);
}

/** Returns the function that converts an index in `normalizeForSearch(text)` to one in `text`. */
export function createIndexConverter(text: string): (normalizedIndex: number) => number {
  const removedIndexes = Array.from(text.matchAll(IGNORED_CHARACTER), match => match.index);
  return normalizedIndex => {
    let index = normalizedIndex;
    for (const removedIndex of removedIndexes) {
      if (removedIndex > index) break;
      index += 1;
    }
    return index;
  };
}
