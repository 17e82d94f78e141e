import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { createDeferred } from '../../async/promises';
import { SpeechError, type SpeechResultListener } from '../../services';
import { convertErrorEvent, isExpectedAfterStop } from './errors';

export interface SessionListener {
  onStart(): void;
  onResult: SpeechResultListener;
  /** The last call. `error` is null after a requested stop and at the end of a file. */
  onFinish(error: SpeechError | null): void;
}

/** One run of the native recognizer, from `start` to its `end` event. */
export interface NativeSession {
  /** Resolves at the `end` event, which may never arrive. */
  ended: Promise<void>;
  /** Resolves once the session has finished or has been aborted. */
  stop(): Promise<void>;
  /** Releases the microphone. The listener is not called afterwards. */
  abort(): void;
  /** Stops observing events, which carry no session id, so that another session can start. */
  unsubscribe(): void;
}

export function startNativeSession(
  options: ExpoSpeechRecognitionOptions,
  listener: SessionListener
): NativeSession {
  const ended = createDeferred();
  const finished = createDeferred();
  // True until `audiostart` or an error. A `result` or `end` before either belongs to the
  // previous session, or to an abort that overtook the start.
  let isStarting = true;
  let isStopRequested = false;
  let isFinished = false;

  function markFinished(): void {
    isFinished = true;
    finished.resolve();
  }

  function reportFinish(error: SpeechError | null): void {
    if (isFinished) return;
    markFinished();
    listener.onFinish(error);
  }

  function handleAudioStart(): void {
    isStarting = false;
    // iOS runs start and abort as independent tasks, so capture can begin after an abort.
    if (isFinished) ExpoSpeechRecognitionModule.abort();
    else listener.onStart();
  }

  function handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
    if (isStarting || isFinished) return;
    // Segments after the first have a leading space, and the last result can be empty.
    const text = results[0]?.transcript.trim();
    if (text) listener.onResult({ text, isFinal });
  }

  function handleError(event: ExpoSpeechRecognitionErrorEvent): void {
    // Only `abort()` emits this code.
    if (event.error === 'aborted') return;
    isStarting = false;
    reportFinish(isStopRequested && isExpectedAfterStop(event) ? null : convertErrorEvent(event));
  }

  function handleEnd(): void {
    if (isStarting) return;
    unsubscribe();
    ended.resolve();
    const isExpected = isStopRequested || options.audioSource !== undefined;
    reportFinish(isExpected ? null : new SpeechError('failed', 'The live session ended by itself'));
  }

  function abort(): void {
    // After an error the library tears the session down by itself.
    if (isFinished) return;
    markFinished();
    ExpoSpeechRecognitionModule.abort();
  }

  function stop(): Promise<void> {
    if (isStarting) {
      // Nothing has been captured, and a native stop could overtake the start.
      abort();
    } else if (!isFinished && !isStopRequested) {
      isStopRequested = true;
      ExpoSpeechRecognitionModule.stop();
    }
    return finished.promise;
  }

  function unsubscribe(): void {
    subscriptions.forEach(subscription => subscription.remove());
  }

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('audiostart', handleAudioStart),
    ExpoSpeechRecognitionModule.addListener('result', handleResult),
    ExpoSpeechRecognitionModule.addListener('error', handleError),
    ExpoSpeechRecognitionModule.addListener('end', handleEnd),
  ];
  try {
    ExpoSpeechRecognitionModule.start(options);
  } catch (error) {
    unsubscribe();
    throw error;
  }
  return { ended: ended.promise, stop, abort, unsubscribe };
}
