import { waitForSettlement } from '../async/promises';
import type { SpeechLocale, SpeechRecognizer } from '../services';
import {
  applyResult,
  commitTranscript,
  EMPTY_TRANSCRIPT,
  getFullText,
  type Transcript,
} from './transcript';
import {
  createTranscriptionResult,
  getSpeechErrorCode,
  type RecognitionFailure,
  type TranscriptionResult,
} from './transcriptionResult';

/** Leaves the recorder time to finalize its file within two seconds of Stop. */
const FINAL_RESULT_TIMEOUT_MS = 1800;

export interface RecognitionState {
  transcript: Transcript;
  failure: RecognitionFailure | null;
}

export const INITIAL_RECOGNITION_STATE: RecognitionState = {
  transcript: EMPTY_TRANSCRIPT,
  failure: null,
};

interface LiveRecognitionOptions {
  recognizer: SpeechRecognizer;
  isPermitted: boolean;
  onChange(state: RecognitionState): void;
  onInterruption(): void;
}

/** The transcript of one recording, across the recognizer sessions that language changes start. */
export class LiveRecognition {
  private readonly options: LiveRecognitionOptions;
  private state = INITIAL_RECOGNITION_STATE;
  /** Incremented on abort, so that a late event of an earlier session is ignored. */
  private sessionId = 0;

  constructor(options: LiveRecognitionOptions) {
    this.options = options;
  }

  /** Replaces the running session, if any, and keeps its words. Never rejects. */
  async start(locale: SpeechLocale): Promise<void> {
    const { recognizer, isPermitted } = this.options;
    this.abort();
    this.update({
      transcript: commitTranscript(this.state.transcript),
      failure: isPermitted ? null : 'unavailable',
    });
    if (!isPermitted) return;

    const { sessionId } = this;
    const handleError = (error: unknown): void => {
      if (sessionId === this.sessionId) this.handleError(error);
    };
    await recognizer
      .start(
        locale,
        result => {
          if (sessionId !== this.sessionId) return;
          this.update({ transcript: applyResult(this.state.transcript, result, Date.now()) });
        },
        handleError
      )
      .catch(handleError);
  }

  /** Waits for the final result until it arrives, the timeout passes or `abortSignal` resolves. */
  async waitForFinalResult(abortSignal: Promise<void>): Promise<void> {
    if (this.state.failure !== null) return;
    const stopping = Promise.race([this.options.recognizer.stop(), abortSignal]);
    const settlement = await waitForSettlement(stopping, FINAL_RESULT_TIMEOUT_MS);
    if (settlement !== 'resolved') this.update({ failure: this.state.failure ?? 'failed' });
  }

  abort(): void {
    this.sessionId += 1;
    this.options.recognizer.cancel();
  }

  getResult(): TranscriptionResult {
    return createTranscriptionResult(getFullText(this.state.transcript), this.state.failure);
  }

  private handleError(error: unknown): void {
    const code = getSpeechErrorCode(error);
    if (code === 'interrupted') this.options.onInterruption();
    else this.update({ failure: code });
  }

  private update(changes: Partial<RecognitionState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onChange(this.state);
  }
}
