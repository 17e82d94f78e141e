/** A combining mark, a joiner, a variation selector or the second half of a surrogate pair. */
const CONTINUATION =
  /[\u0300-\u036F\u0900-\u0903\u093A-\u093C\u093E-\u094F\u0951-\u0957\u0962\u0963\u200C\u200D\uFE0F\uDC00-\uDFFF]/;
/** A virama or ZWJ, either of which attaches the next letter or emoji. */
const CONNECTOR = /\u094D|\u200D/;

function isInsideCluster(text: string, index: number): boolean {
  if (index <= 0 || index >= text.length) return false;
  const character = text.charAt(index);
  return (
    CONTINUATION.test(character) || (CONNECTOR.test(text.charAt(index - 1)) && /\S/.test(character))
  );
}

/** The nearest index at or before `index` where `text` can be split without breaking a glyph. */
export function findClusterStart(text: string, index: number): number {
  let start = index;
  while (isInsideCluster(text, start)) start -= 1;
  return start;
}

/** The nearest index at or after `index` where `text` can be split without breaking a glyph. */
export function findClusterEnd(text: string, index: number): number {
  let end = index;
  while (isInsideCluster(text, end)) end += 1;
  return end;
}
