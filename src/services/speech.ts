export const SPEECH_LOCALES = ['en-IN', 'en-US', 'hi-IN'] as const;

export type SpeechLocale = (typeof SPEECH_LOCALES)[number];

/**
 * `unavailable`: the locale cannot be recognized on the device, or speech permission is denied.
 * `interrupted`: the system took the audio session, for example for a call.
 * `failed`: any other error, including a live session that ends without a request.
 */
export type SpeechErrorCode = 'unavailable' | 'interrupted' | 'failed';

export class SpeechError extends Error {
  readonly code: SpeechErrorCode;

  constructor(code: SpeechErrorCode, message: string) {
    super(message);
    this.name = 'SpeechError';
    this.code = code;
  }
}

export interface SpeechResult {
  /** The text of the current segment only. Earlier final segments are not repeated. */
  text: string;
  isFinal: boolean;
}

export type SpeechResultListener = (result: SpeechResult) => void;

/**
 * `download`: `downloadLanguage` can request the locale.
 * `systemSettings`: the user adds it in the system settings.
 * `none`: it is already installed, or the device cannot install it.
 */
export type LanguageInstallMethod = 'download' | 'systemSettings' | 'none';

/** On-device speech recognition. At most one session, live or file, runs at a time. */
export interface SpeechRecognizer {
  /** False when the device reports that it cannot recognize `locale` offline. Never rejects. */
  isAvailable(locale: SpeechLocale): Promise<boolean>;
  /**
   * Starts a live session. Resolves once audio is being captured, or rejects with a `SpeechError`.
   * `onError` reports at most one later failure, which ends the session. May never settle.
   */
  start(
    locale: SpeechLocale,
    onPartial: SpeechResultListener,
    onError: (error: SpeechError) => void
  ): Promise<void>;
  /**
   * Requests the final result, which goes to `onPartial`. Resolves when the session has ended, or
   * at once without a session. Never rejects, and may never settle.
   */
  stop(): Promise<void>;
  /**
   * Aborts the current session, even one that is still starting. No listener is called afterwards,
   * and its pending promises may stay unsettled. A new session can be requested at once.
   */
  cancel(): void;
  /** Resolves at the end of the file at `audioPath`, or rejects with a `SpeechError`. */
  transcribeFile(
    audioPath: string,
    locale: SpeechLocale,
    onPartial: SpeechResultListener
  ): Promise<void>;
  /** Never rejects. */
  getInstallMethod(locale: SpeechLocale): Promise<LanguageInstallMethod>;
  /** Requires the install method `download`. May resolve only when the download ends. */
  downloadLanguage(locale: SpeechLocale): Promise<void>;
}
