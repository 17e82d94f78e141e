import {
  SpeechError,
  type LanguageInstallMethod,
  type SpeechErrorCode,
  type SpeechLocale,
  type SpeechRecognizer,
  type SpeechResultListener,
} from '../../src/services';

const WORD_INTERVAL_MS = 180;
const FILE_TRANSCRIPTION_MS = 2000;

export const SCRIPTS: Record<SpeechLocale, string> = {
  'en-IN':
    'Plan a three-day trip to Jaipur for two people. Keep the mornings free and put the forts on the second day.',
  'en-US':
    'Turn these notes into a short status update. Lead with what changed and end with what I need from the team.',
  'hi-IN': 'इस संदेश का सरल हिंदी में अनुवाद करो। वाक्य छोटे रखो।',
};

interface LiveSession {
  onPartial: SpeechResultListener;
  onError(error: SpeechError): void;
  partialText: string;
}

export class FakeRecognizer implements SpeechRecognizer {
  /** `scripted` dictates `SCRIPTS`. With `manual`, the caller emits the results. */
  behavior: 'scripted' | 'manual' | 'unavailable' | 'failed' | 'hangOnStart' | 'hangOnStop' =
    'scripted';
  installMethod: LanguageInstallMethod = 'download';
  readonly startedLocales: SpeechLocale[] = [];
  readonly downloadedLocales: SpeechLocale[] = [];
  private session: LiveSession | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  get isListening(): boolean {
    return this.session !== null;
  }

  async isAvailable(): Promise<boolean> {
    return this.behavior !== 'unavailable';
  }

  async start(
    locale: SpeechLocale,
    onPartial: SpeechResultListener,
    onError: (error: SpeechError) => void
  ): Promise<void> {
    this.throwIfFailing();
    this.startedLocales.push(locale);
    this.session = { onPartial, onError, partialText: '' };
    if (this.behavior === 'hangOnStart') await new Promise(() => {});
    if (this.behavior === 'scripted') this.dictateWords(SCRIPTS[locale].split(' '));
  }

  async stop(): Promise<void> {
    if (this.behavior === 'hangOnStart' || this.behavior === 'hangOnStop') {
      await new Promise(() => {});
    }
    if (this.session?.partialText) this.emitFinal(this.session.partialText);
    this.cancel();
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.session = null;
  }

  async transcribeFile(
    _audioPath: string,
    locale: SpeechLocale,
    onPartial: SpeechResultListener
  ): Promise<void> {
    this.throwIfFailing();
    await new Promise(resolve => {
      if (this.behavior !== 'hangOnStart') this.timer = setTimeout(resolve, FILE_TRANSCRIPTION_MS);
    });
    onPartial({ text: SCRIPTS[locale], isFinal: true });
  }

  async getInstallMethod(): Promise<LanguageInstallMethod> {
    return this.installMethod;
  }

  async downloadLanguage(locale: SpeechLocale): Promise<void> {
    this.downloadedLocales.push(locale);
  }

  emitPartial(text: string): void {
    if (this.session) this.session.partialText = text;
    this.session?.onPartial({ text, isFinal: false });
  }

  emitFinal(text: string): void {
    if (this.session) this.session.partialText = '';
    this.session?.onPartial({ text, isFinal: true });
  }

  emitError(code: SpeechErrorCode): void {
    const { session } = this;
    this.cancel();
    session?.onError(new SpeechError(code, `Scripted error with code ${code}`));
  }

  private throwIfFailing(): void {
    if (this.behavior === 'unavailable' || this.behavior === 'failed') {
      throw new SpeechError(this.behavior, `Scripted error with code ${this.behavior}`);
    }
  }

  private dictateWords([word, ...laterWords]: string[]): void {
    if (word === undefined) return;
    this.timer = setTimeout(() => {
      const text = `${this.session?.partialText} ${word}`.trim();
      if (/[.।]$/.test(word)) this.emitFinal(text);
      else this.emitPartial(text);
      this.dictateWords(laterWords);
    }, WORD_INTERVAL_MS);
  }
}
