import { waitForSettlement } from '../async/promises';
import type { SpeechLocale, SpeechRecognizer, SpeechResult } from '../services';
import { MAX_RECORDING_MS } from './duration';
import { applyResult, EMPTY_TRANSCRIPT, getFullText } from './transcript';
import {
  createTranscriptionResult,
  getSpeechErrorCode,
  type RecognitionFailure,
  type TranscriptionResult,
} from './transcriptionResult';

const TIMEOUT_MS = 2 * MAX_RECORDING_MS;

/** Never rejects. After a timeout or `abortSignal`, the caller cancels the recognizer. */
export async function transcribeRecording(
  recognizer: SpeechRecognizer,
  audioPath: string,
  locale: SpeechLocale,
  abortSignal: Promise<void>
): Promise<TranscriptionResult> {
  let transcript = EMPTY_TRANSCRIPT;
  let failure: RecognitionFailure | null = 'failed';
  const handleResult = (result: SpeechResult): void => {
    transcript = applyResult(transcript, result, Date.now());
  };

  const transcribing = recognizer.transcribeFile(audioPath, locale, handleResult).then(
    () => {
      failure = null;
    },
    (error: unknown) => {
      if (getSpeechErrorCode(error) === 'unavailable') failure = 'unavailable';
    }
  );
  await waitForSettlement(Promise.race([transcribing, abortSignal]), TIMEOUT_MS);
  return createTranscriptionResult(getFullText(transcript), failure);
}
