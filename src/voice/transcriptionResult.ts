import { SpeechError, type SpeechErrorCode } from '../services';

export type RecognitionFailure = 'unavailable' | 'failed';

export interface TranscriptionResult {
  /** The words that were recognized, whatever the status. */
  text: string;
  status: 'done' | RecognitionFailure;
}

export function getSpeechErrorCode(error: unknown): SpeechErrorCode {
  return error instanceof SpeechError ? error.code : 'failed';
}

export function createTranscriptionResult(
  text: string,
  failure: RecognitionFailure | null
): TranscriptionResult {
  return { text, status: failure ?? (text === '' ? 'failed' : 'done') };
}
