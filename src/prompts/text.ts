export const MAX_PROMPT_LENGTH = 20_000;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function isBlank(text: string): boolean {
  return !/[^\s\0]/.test(text);
}

/** The SQLite driver truncates a string at U+0000, so it is the one character that is not stored. */
export function removeNullCharacters(text: string): string {
  return text.replace(/\0/g, '');
}

/** Groups digits in thousands: `20,000`. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatCount(1, 'prompt')` is `1 prompt`, and `formatCount(1200, 'prompt')` is `1,200 prompts`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
