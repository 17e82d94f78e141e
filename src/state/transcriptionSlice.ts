import { createDeferred } from '../async/promises';
import { failPendingTranscription } from '../prompts/draft';
import { isBlank } from '../prompts/text';
import type { SpeechLocale } from '../services';
import { transcribeRecording } from '../voice/fileTranscription';
import type { TranscriptionResult } from '../voice/transcriptionResult';
import type { SliceContext } from './types';

/** "Transcribe again", on the draft's recording. */
export interface TranscriptionSlice {
  /** A finished transcript that would replace the user's text, and so waits for their choice. */
  offeredTranscript: string | null;
  transcribeDraft(locale: SpeechLocale): Promise<void>;
  /** Stops a running transcription and withdraws an offered transcript. */
  cancelTranscription(): void;
  acceptOfferedTranscript(): void;
}

export function createTranscriptionSlice({ set, get, services }: SliceContext): TranscriptionSlice {
  /** Ends the running transcription. Null when none is running. */
  let endTranscription: (() => void) | null = null;

  function applyTranscription({ text, status }: TranscriptionResult): void {
    const draftText = get().draft.text;
    if (isBlank(draftText) || draftText === text) {
      get().updateDraft({ text, transcriptionStatus: status });
      if (status === 'done') get().announce('Transcribed');
    } else if (status === 'done') {
      // The status becomes `done` only if the transcript is accepted.
      get().updateDraft({ transcriptionStatus: 'failed' });
      set({ offeredTranscript: text });
    } else {
      get().updateDraft({ transcriptionStatus: status });
    }
  }

  return {
    offeredTranscript: null,

    async transcribeDraft(locale) {
      const { audioPath } = get().draft;
      if (audioPath === null || get().draftMode !== 'editing' || endTranscription !== null) return;

      const abortRequest = createDeferred();
      const releaseKeepAwake = services.keepAwake.acquire();
      const end = (): void => {
        endTranscription = null;
        abortRequest.resolve();
        services.recognizer.cancel();
        releaseKeepAwake();
      };
      endTranscription = end;
      get().updateDraft({ locale, transcriptionStatus: 'pending' });

      await get().stopPlayback();
      const { isMicrophoneGranted, isSpeechGranted } = await get().readPermissions('request');
      if (endTranscription !== end) return;
      const result: TranscriptionResult =
        isMicrophoneGranted && isSpeechGranted
          ? await transcribeRecording(services.recognizer, audioPath, locale, abortRequest.promise)
          : { text: '', status: 'unavailable' };
      if (endTranscription !== end) return;
      end();
      applyTranscription(result);
    },

    cancelTranscription() {
      set({ offeredTranscript: null });
      if (endTranscription === null) return;
      endTranscription();
      get().updateDraft(failPendingTranscription(get().draft));
    },

    acceptOfferedTranscript() {
      const text = get().offeredTranscript;
      if (text !== null) get().updateDraft({ text, transcriptionStatus: 'done' });
      set({ offeredTranscript: null });
    },
  };
}
