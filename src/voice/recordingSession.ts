import { createDeferred, waitForSettlement } from '../async/promises';
import type { RecorderInterruption, RecorderProgress, Services, SpeechLocale } from '../services';
import { MAX_RECORDING_MS } from './duration';
import { LiveRecognition, type RecognitionState } from './liveRecognition';
import type { TranscriptionResult } from './transcriptionResult';

const RECOGNIZER_START_TIMEOUT_MS = 1000;
const RECORDER_TIMEOUT_MS = 5000;

/** `starting` → `recording` → `finishing`. An early end skips `recording`. */
export type SessionPhase = 'starting' | 'recording' | 'finishing';

export type EndReason =
  'stop' | 'cancel' | 'backButton' | 'timeLimit' | 'background' | RecorderInterruption;

export interface RecordingOutcome {
  endReason: EndReason | 'startFailed' | 'stopFailed';
  /** Null when there is no playable audio. */
  audioDurationMs: number | null;
  locale: SpeechLocale;
  transcription: TranscriptionResult;
}

export interface RecordingSessionOptions {
  services: Pick<Services, 'recognizer' | 'recorder' | 'player'>;
  audioPath: string;
  locale: SpeechLocale;
  isSpeechGranted: boolean;
  onPhaseChange(phase: SessionPhase): void;
  onRecognitionChange(state: RecognitionState): void;
  onProgress(progress: RecorderProgress): void;
}

/** One recording. The audio never depends on the recognizer, and every wait has a timeout. */
export class RecordingSession {
  private readonly options: RecordingSessionOptions;
  private readonly recognition: LiveRecognition;
  private readonly endRequest = createDeferred<EndReason>();
  /** Resolved when the end must not wait for the recognizer. */
  private readonly abortRequest = createDeferred();
  private phase: SessionPhase = 'starting';
  private locale: SpeechLocale;
  private positionMs = 0;

  constructor(options: RecordingSessionOptions) {
    this.options = options;
    this.locale = options.locale;
    this.recognition = new LiveRecognition({
      recognizer: options.services.recognizer,
      isPermitted: options.isSpeechGranted,
      onChange: options.onRecognitionChange,
      onInterruption: () => this.requestEnd('interrupted'),
    });
  }

  /** Records until an end is requested, and resolves once the microphone is released. */
  async run(): Promise<RecordingOutcome> {
    // The recognizer starts first: a device that serves only the latest capture serves the recorder.
    if (!this.isFinishing()) await this.startRecognizer();
    const isRecorderRunning = !this.isFinishing() && (await this.startRecorder());
    if (!isRecorderRunning) return this.finishWithoutAudio();

    if (!this.isFinishing()) this.setPhase('recording');
    const limitTimer = setTimeout(() => this.requestEnd('timeLimit'), MAX_RECORDING_MS);
    const endReason = await this.endRequest.promise;
    clearTimeout(limitTimer);

    await this.recognition.waitForFinalResult(this.abortRequest.promise);
    this.recognition.abort();
    const audioDurationMs = await this.stopRecorder();
    const hasLostAudio = audioDurationMs === null && this.positionMs > 0 && endReason !== 'cancel';
    return this.createOutcome(hasLostAudio ? 'stopFailed' : endReason, audioDurationMs);
  }

  /** The first request decides the outcome. */
  requestEnd(reason: EndReason): void {
    this.setPhase('finishing');
    this.endRequest.resolve(reason);
    // JavaScript timers pause in the background, where a wait for the recognizer could not time out.
    if (reason === 'cancel' || reason === 'background' || reason === 'interrupted') {
      this.abortRequest.resolve();
    }
  }

  changeLocale(locale: SpeechLocale): void {
    if (this.isFinishing() || locale === this.locale) return;
    this.locale = locale;
    void this.recognition.start(locale);
  }

  private async startRecognizer(): Promise<void> {
    const starting = Promise.race([this.recognition.start(this.locale), this.endRequest.promise]);
    await waitForSettlement(starting, RECOGNIZER_START_TIMEOUT_MS);
  }

  private async startRecorder(): Promise<boolean> {
    const { recorder } = this.options.services;
    const starting = recorder.start(this.options.audioPath, {
      onProgress: progress => this.handleProgress(progress),
      onInterruption: cause => this.requestEnd(cause),
    });
    const settlement = await waitForSettlement(starting, RECORDER_TIMEOUT_MS);
    // A pending start cannot be cancelled, so the microphone is released if it ever completes.
    if (settlement === 'timeout') starting.then(() => recorder.stop()).catch(() => {});
    return settlement === 'resolved';
  }

  /** Returns the duration of the audio, or null when the file is unplayable. */
  private async stopRecorder(): Promise<number | null> {
    const { recorder, player } = this.options.services;
    const settlement = await waitForSettlement(recorder.stop(), RECORDER_TIMEOUT_MS);
    if (settlement === 'resolved' && this.positionMs > 0) return this.positionMs;
    return player.readDuration(this.options.audioPath).catch(() => this.positionMs);
  }

  private handleProgress(progress: RecorderProgress): void {
    this.positionMs = Math.round(progress.positionMs);
    this.options.onProgress(progress);
    if (this.positionMs >= MAX_RECORDING_MS) this.requestEnd('timeLimit');
  }

  private async finishWithoutAudio(): Promise<RecordingOutcome> {
    const endReason = this.isFinishing() ? await this.endRequest.promise : 'startFailed';
    this.setPhase('finishing');
    this.recognition.abort();
    return this.createOutcome(endReason, null);
  }

  private createOutcome(
    endReason: RecordingOutcome['endReason'],
    audioDurationMs: number | null
  ): RecordingOutcome {
    const transcription = this.recognition.getResult();
    return { endReason, audioDurationMs, locale: this.locale, transcription };
  }

  private isFinishing(): boolean {
    return this.phase === 'finishing';
  }

  private setPhase(phase: SessionPhase): void {
    if (phase === this.phase) return;
    this.phase = phase;
    this.options.onPhaseChange(phase);
  }
}
