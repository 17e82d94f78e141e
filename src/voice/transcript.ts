import type { SpeechResult } from '../services';

/** A gap between two results that is long enough for the recognizer to have restarted. */
const PAUSE_MS = 1500;
/** The recognizer rewrites a spoken number of up to this many words as digits. */
const MAX_NUMBER_WORD_COUNT = 5;

export interface Transcript {
  /** The segments that the recognizer marked as final. */
  finalText: string;
  /** Earlier partials of the current segment, which the recognizer dropped without a final. */
  retainedText: string;
  partialText: string;
  updatedAtMs: number;
}

export const EMPTY_TRANSCRIPT: Transcript = {
  finalText: '',
  retainedText: '',
  partialText: '',
  updatedAtMs: 0,
};

/** The words that the recognizer is no longer revising. */
export function getStableText({ finalText, retainedText }: Transcript): string {
  return joinSegments(finalText, retainedText);
}

export function getFullText(transcript: Transcript): string {
  return joinSegments(getStableText(transcript), transcript.partialText);
}

/** Makes all the words final, so that no later result replaces them. */
export function commitTranscript(transcript: Transcript): Transcript {
  return { ...EMPTY_TRANSCRIPT, finalText: getFullText(transcript) };
}

export function applyResult(
  transcript: Transcript,
  result: SpeechResult,
  nowMs: number
): Transcript {
  const text = result.text.trim();
  const followsPause = !result.isFinal && nowMs - transcript.updatedAtMs >= PAUSE_MS;
  const updated = text === '' ? transcript : applyText(transcript, text, followsPause, nowMs);
  return result.isFinal ? commitTranscript(updated) : updated;
}

function applyText(
  transcript: Transcript,
  text: string,
  followsPause: boolean,
  nowMs: number
): Transcript {
  let { retainedText } = transcript;
  if (isRestart(transcript.partialText, text, followsPause)) {
    retainedText = joinSegments(retainedText, transcript.partialText);
  } else if (startsWithWords(text, retainedText)) {
    // The recognizer had kept the earlier words after all.
    retainedText = '';
  }
  return { ...transcript, retainedText, partialText: text, updatedAtMs: nowMs };
}

/** Whether `next` holds new words, as opposed to a revision of `previous`. */
function isRestart(previous: string, next: string, followsPause: boolean): boolean {
  const previousWords = splitWords(previous);
  const nextWords = splitWords(next);
  const isNumberRewrite = previousWords.length <= MAX_NUMBER_WORD_COUNT && /^\W?\d/.test(next);
  if (isNumberRewrite && !followsPause) return false;

  const isMuchShorter = previousWords.length >= 3 && next.length * 2 <= previous.length;
  if (isMuchShorter) return followsPause || nextWords[0] !== previousWords[0];
  return followsPause && !nextWords.some(word => previousWords.includes(word));
}

function startsWithWords(text: string, prefix: string): boolean {
  const words = splitWords(text);
  return splitWords(prefix).every((word, index) => word === words[index]);
}

/** Ignores case and punctuation, which the recognizer revises freely. */
function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s.,!?;:।]+/g) ?? [];
}

function joinSegments(...segments: string[]): string {
  return segments.filter(segment => segment !== '').join(' ');
}
