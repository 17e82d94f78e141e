import { v4 as generateUuid } from 'uuid';

import { createEmptyDraft, type Draft } from '../prompts/draft';
import { getFilterPileId } from '../prompts/pileFilter';
import { NO_RECORDING } from '../prompts/prompt';
import {
  RECORDINGS_DIRECTORY,
  type RecorderProgress,
  type SpeechLocale,
  type VoicePermissions,
} from '../services';
import { INITIAL_RECOGNITION_STATE, type RecognitionState } from '../voice/liveRecognition';
import {
  RecordingSession,
  type EndReason,
  type RecordingOutcome,
  type SessionPhase,
} from '../voice/recordingSession';
import { getFullText } from '../voice/transcript';
import { removeUnreferencedAudio } from './audioCleanup';
import { selectRecordingLocale } from './speechSettingsSlice';
import type { SliceContext } from './types';

const INITIAL_PROGRESS: RecorderProgress = { positionMs: 0, levelDb: -160 };

export type RecorderProblem = 'microphoneDenied' | 'microphoneBusy' | 'storageFailed';

export type RecorderPhase =
  'closed' | 'requestingPermission' | 'waitingForForeground' | SessionPhase | RecorderProblem;

export interface RecordingSlice {
  recorderPhase: RecorderPhase;
  recognition: RecognitionState;
  /** Changes ten times a second, so only leaf components select it. */
  recorderProgress: RecorderProgress;
  isSpeechGranted: boolean;
  /** Requests permission and records. Resolves when that attempt has ended. */
  openRecorder(): Promise<void>;
  /** Starts a recording that was waiting for permission or for the foreground. Shows no dialog. */
  resumeRecorder(): Promise<void>;
  /** Ends the session. Without one, every reason but `background` closes the recorder. */
  endRecording(reason: EndReason): void;
  changeRecordingLocale(locale: SpeechLocale): void;
}

export function createRecordingSlice(context: SliceContext): RecordingSlice {
  const { set, get, services } = context;
  let session: RecordingSession | null = null;

  function isInPhase(...phases: RecorderPhase[]): boolean {
    return phases.includes(get().recorderPhase);
  }

  async function recordIfAllowed(permissions: VoicePermissions): Promise<void> {
    if (!permissions.isMicrophoneGranted) {
      set({ recorderPhase: 'microphoneDenied' });
    } else if (services.lifecycle.getState() !== 'active') {
      set({ recorderPhase: 'waitingForForeground' });
    } else {
      const releaseKeepAwake = services.keepAwake.acquire();
      await record(permissions.isSpeechGranted).finally(releaseKeepAwake);
    }
  }

  async function record(isSpeechGranted: boolean): Promise<void> {
    const audioPath = `${RECORDINGS_DIRECTORY}/${generateUuid()}.m4a`;
    const locale = selectRecordingLocale(get());
    const newSession = createSession(audioPath, locale, isSpeechGranted);
    const draft = createEmptyDraft(getFilterPileId(get().filter));
    session = newSession;
    set({
      recorderPhase: 'starting',
      isSpeechGranted,
      draftMode: 'recording',
      draft: { ...draft, audioPath, locale, transcriptionStatus: 'pending' },
    });

    // The path is stored first, so that a termination while recording leaves the audio referenced.
    const outcome = (await get().persistDraft()) ? await newSession.run() : null;
    session = null;
    await (outcome === null ? closeWithoutDraft('storageFailed') : finishRecording(outcome));
  }

  function createSession(
    audioPath: string,
    locale: SpeechLocale,
    isSpeechGranted: boolean
  ): RecordingSession {
    return new RecordingSession({
      services,
      audioPath,
      locale,
      isSpeechGranted,
      onPhaseChange: recorderPhase => set({ recorderPhase }),
      onProgress: recorderProgress => set({ recorderProgress }),
      onRecognitionChange: recognition => {
        set({ recognition });
        get().updateDraft({
          text: getFullText(recognition.transcript),
          locale: selectRecordingLocale(get()),
          transcriptionStatus: recognition.failure ?? 'pending',
        });
      },
    });
  }

  async function finishRecording(outcome: RecordingOutcome): Promise<void> {
    const { endReason, audioDurationMs, locale, transcription } = outcome;
    const isEmpty = audioDurationMs === null && transcription.text === '';
    if (endReason === 'cancel' || (isEmpty && endReason !== 'stopFailed')) {
      return closeWithoutDraft(endReason === 'startFailed' ? 'microphoneBusy' : 'closed');
    }

    const recordedDraft = get().draft;
    const draft: Draft = {
      ...recordedDraft,
      text: transcription.text,
      ...(audioDurationMs === null
        ? NO_RECORDING
        : { audioDurationMs, locale, transcriptionStatus: transcription.status }),
    };
    get().openEditor(draft, endReason === 'stop' ? null : endReason);
    set({ recorderPhase: 'closed' });
    if (await get().persistDraft()) {
      await removeUnreferencedAudio(context, [recordedDraft.audioPath]);
    }
  }

  function closeWithoutDraft(recorderPhase: 'closed' | RecorderProblem): Promise<void> {
    const dropping = get().dropDraft();
    set({ recorderPhase });
    return dropping;
  }

  return {
    recorderPhase: 'closed',
    recognition: INITIAL_RECOGNITION_STATE,
    recorderProgress: INITIAL_PROGRESS,
    isSpeechGranted: true,

    async openRecorder() {
      const canOpen = isInPhase('closed', 'microphoneBusy', 'storageFailed');
      if (!canOpen || get().draftMode !== 'closed') return;
      set({
        recorderPhase: 'requestingPermission',
        recognition: INITIAL_RECOGNITION_STATE,
        recorderProgress: INITIAL_PROGRESS,
      });
      const permissions = await get().readPermissions('request');
      if (isInPhase('requestingPermission')) await recordIfAllowed(permissions);
    },

    async resumeRecorder() {
      const isWaiting = (): boolean => isInPhase('waitingForForeground', 'microphoneDenied');
      if (!isWaiting()) return;
      const permissions = await get().readPermissions('check');
      if (isWaiting()) await recordIfAllowed(permissions);
    },

    endRecording(reason) {
      if (session !== null) session.requestEnd(reason);
      // Android's permission dialog also sends the app to the background.
      else if (reason !== 'background') set({ recorderPhase: 'closed' });
    },

    changeRecordingLocale(locale) {
      if (isInPhase('finishing')) return;
      get().setLastUsedLocale(locale);
      session?.changeLocale(locale);
    },
  };
}
