import fc from 'fast-check';

import { readDraft } from '../database/draftTable';
import { createServices, launchStore } from '../../test/support/services';
import { MAX_RECORDING_MS } from '../voice/duration';

const EVENTS = {
  stop: ({ actions }) => actions.endRecording('stop'),
  cancel: ({ actions }) => actions.endRecording('cancel'),
  backButton: ({ actions }) => actions.endRecording('backButton'),
  background: ({ actions }) => actions.handleLifecycleChange('background'),
  changeLocale: ({ actions }) => actions.changeRecordingLocale('hi-IN'),
  partial: ({ recognizer }) => recognizer.emitPartial('some words'),
  final: ({ recognizer }) => recognizer.emitFinal('some words.'),
  recognizerFails: ({ recognizer }) => recognizer.emitError('failed'),
  recognizerInterrupted: ({ recognizer }) => recognizer.emitError('interrupted'),
  recorderMuted: ({ recorder }) => recorder.interrupt('muted'),
  reachLimit: ({ recorder }) => recorder.isRecording && (recorder.positionMs = MAX_RECORDING_MS),
};

const scenario = fc.record({
  recognizerBehavior: fc.constantFrom(
    'manual',
    'unavailable',
    'failed',
    'hangOnStart',
    'hangOnStop'
  ),
  recorderBehavior: fc.constantFrom('record', 'record', 'record', 'failToStart', 'failToStop'),
  startDelayMs: fc.constantFrom(0, 300, 2500),
  steps: fc.array(
    fc.record({
      delayMs: fc.constantFrom(null, 0, 50, 400, 1000, 3000),
      eventName: fc.constantFrom(...Object.keys(EVENTS)),
    }),
    { maxLength: 8 }
  ),
});

async function runScenario({ recognizerBehavior, recorderBehavior, startDelayMs, steps }) {
  const services = await createServices();
  services.recognizer.behavior = recognizerBehavior;
  Object.assign(services.recorder, { behavior: recorderBehavior, startDelayMs });
  const store = await launchStore(services);
  const actions = store.getState();
  let hasEnded = false;
  let isCancelled = false;
  void actions.openRecorder().then(() => (hasEnded = true));

  for (const { delayMs, eventName } of steps) {
    if (delayMs !== null) await jest.advanceTimersByTimeAsync(delayMs);
    const isLive = ['starting', 'recording'].includes(store.getState().recorderPhase);
    isCancelled ||= eventName === 'cancel' && isLive;
    EVENTS[eventName]({ ...services, actions });
  }
  // A session that no event has ended runs on to the time limit.
  await jest.advanceTimersByTimeAsync(4000);
  EVENTS.reachLimit(services);
  await jest.advanceTimersByTimeAsync(2000);
  return { ...services, hasEnded, isCancelled };
}

function assertForAllScenarios(check) {
  const property = fc.asyncProperty(scenario, async input => {
    const result = await runScenario(input);
    await check(result);
    result.database.close();
  });
  return fc.assert(property, { seed: 44_100, numRuns: 200 });
}

test('in any order of events, the session ends and releases the device', () =>
  assertForAllScenarios(({ hasEnded, recorder, recognizer, keepAwake }) => {
    expect(hasEnded).toBe(true);
    expect(recorder.isRecording).toBe(false);
    expect(recognizer.isListening).toBe(false);
    expect(keepAwake.lockCount).toBe(0);
  }));

test('in any order of events, captured audio is kept unless cancelled, and no other file is', () =>
  assertForAllScenarios(async ({ recorder, recordingFiles, database, isCancelled }) => {
    const hasAudio = recorder.behavior === 'record' && recorder.positionMs > 0 && !isCancelled;
    const draft = await readDraft(database);

    expect(Boolean(draft?.audioPath)).toBe(hasAudio);
    expect(await recordingFiles.list()).toEqual(hasAudio ? [draft.audioPath] : []);
  }));

test('a recorder that starts after its timeout is stopped', async () => {
  const services = await createServices();
  services.recorder.startDelayMs = 8000;
  const store = await launchStore(services);

  void store.getState().openRecorder();
  await jest.advanceTimersByTimeAsync(9000);

  expect(store.getState().recorderPhase).toBe('microphoneBusy');
  expect(services.recorder.isRecording).toBe(false);
});

test('backgrounding stops the recorder without waiting for any timer', async () => {
  const services = await createServices();
  services.recognizer.behavior = 'hangOnStop';
  const store = await launchStore(services);
  const recording = store.getState().openRecorder();
  await jest.advanceTimersByTimeAsync(1000);

  store.getState().endRecording('stop');
  store.getState().handleLifecycleChange('background');
  await recording;

  expect(services.recorder.isRecording).toBe(false);
});
