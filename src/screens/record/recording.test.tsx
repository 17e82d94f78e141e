import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  advanceTime,
  emitEvent,
  getButton,
  getEditor,
  press,
  pressButton,
  queryEditor,
  renderApp,
  startRecording,
  waitForTransition,
} from '../../../test/support/app';
import { DISK_FULL } from '../../../test/support/services';
import { readDraft } from '../../database/draftTable';

async function renderWhileRecording() {
  const services = await renderApp();
  await startRecording();
  await emitEvent(() => services.recognizer.emitPartial('the first words'));
  return services;
}

async function expectOneRecordingInEditor({ recorder, recordingFiles, database }) {
  expect(screen.getAllByLabelText('Prompt text', { includeHiddenElements: true })).toHaveLength(1);
  expect(recorder.isRecording).toBe(false);
  expect(await recordingFiles.list()).toEqual([(await readDraft(database)).audioPath]);
}

async function expectNothingKept({ recorder, recordingFiles, database }) {
  expect(queryEditor()).toBeNull();
  expect(recorder.isRecording).toBe(false);
  expect(await recordingFiles.list()).toEqual([]);
  expect(await readDraft(database)).toBeNull();
}

test('the sheet shows the time and the words so far', async () => {
  await renderWhileRecording();

  expect(screen.getByText('0:02')).toBeVisible();
  expect(screen.getByText('the first words')).toBeVisible();
});

test('the screen stays awake only while recording', async () => {
  const { keepAwake } = await renderWhileRecording();
  expect(keepAwake.lockCount).toBe(1);

  await pressButton('Stop');

  expect(keepAwake.lockCount).toBe(0);
});

test('the timer warns from 4:30', async () => {
  const { recorder } = await renderWhileRecording();

  recorder.positionMs = 270_000;
  await advanceTime(100);

  expect(screen.getByText(/30 s left/)).toBeVisible();
});

test('Cancel deletes the audio and the words', async () => {
  const services = await renderWhileRecording();

  await pressButton('Cancel');

  await expectNothingKept(services);
});

test('a tap on the scrim does nothing', async () => {
  const { recorder } = await renderWhileRecording();

  await press(screen.getByTestId('sheet-scrim', { includeHiddenElements: true }));

  expect(recorder.isRecording).toBe(true);
});

test.each([
  ['a call', ({ recorder }) => recorder.interrupt('interrupted'), /A call or an alarm/],
  ['an interrupted recognizer', ({ recognizer }) => recognizer.emitError('interrupted'), /A call/],
  ['a muted input', ({ recorder }) => recorder.interrupt('muted'), /microphone was muted/],
  ['backgrounding', ({ lifecycle }) => lifecycle.setState('background'), /you left Saypile/],
  ['the 5:00 limit', ({ recorder }) => (recorder.positionMs = 300_000), /5-minute limit/],
])('%s opens the editor with what was captured, and says why', async (_, interrupt, reason) => {
  const services = await renderWhileRecording();

  await emitEvent(() => interrupt(services));
  await waitForTransition();

  await expectOneRecordingInEditor(services);
  expect(getEditor()).toHaveDisplayValue('the first words');
  expect(screen.getByText(reason)).toBeVisible();
});

test("Android's back button acts as Stop", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const services = await renderWhileRecording();
  const [, pressBackButton] = addListener.mock.lastCall;

  await emitEvent(pressBackButton);

  await expectOneRecordingInEditor(services);
  expect(screen.getByText(/you went back/)).toBeVisible();
});

test('an alarm while the language is unavailable keeps the recording', async () => {
  const services = await renderApp();
  services.recognizer.behavior = 'unavailable';
  await startRecording();

  await emitEvent(() => services.recorder.interrupt('interrupted'));

  await expectOneRecordingInEditor(services);
});

test('Stop twice has one outcome', async () => {
  const services = await renderWhileRecording();
  const stopButton = getButton('Stop');

  await emitEvent(() => {
    fireEvent.press(stopButton);
    fireEvent.press(stopButton);
  });

  await expectOneRecordingInEditor(services);
});

test('Stop just as 5:00 arrives has one outcome', async () => {
  const services = await renderWhileRecording();
  services.recorder.positionMs = 299_900;

  await emitEvent(() => {
    fireEvent.press(getButton('Stop'));
    jest.advanceTimersByTime(100);
  });

  await expectOneRecordingInEditor(services);
});

test('a double tap on "Say something" starts one recording', async () => {
  const { recorder } = await renderApp();
  const button = getButton('Say something');

  await emitEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(recorder.startCount).toBe(1);
});

test('Cancel while the recorder is starting leaves nothing', async () => {
  const services = await renderApp();
  services.recorder.startDelayMs = 1500;
  await pressButton('Say something');

  await pressButton('Cancel');
  await advanceTime(1500);
  await waitForTransition();

  expect(getButton('Say something')).toBeVisible();
  await expectNothingKept(services);
});

test('a recorder that fails to start can be tried again', async () => {
  const services = await renderApp();
  services.recorder.behavior = 'failToStart';
  await pressButton('Say something');
  expect(screen.getByText(/may be using the microphone/)).toBeVisible();
  await expectNothingKept(services);

  services.recorder.behavior = 'record';
  await pressButton('Try again');

  expect(services.recorder.isRecording).toBe(true);
});

test('words heard before the recorder fails to start are kept', async () => {
  const { recorder, recognizer } = await renderApp();
  Object.assign(recorder, { behavior: 'failToStart', startDelayMs: 1000 });
  await pressButton('Say something');

  await emitEvent(() => recognizer.emitPartial('early words'));
  await advanceTime(1000);
  await waitForTransition();

  expect(getEditor()).toHaveDisplayValue('early words');
  expect(screen.getByText(/^The audio couldn't be recorded/)).toBeVisible();
});

test('a recorder that fails to stop keeps the words and says that the audio is lost', async () => {
  const { recorder, recordingFiles } = await renderWhileRecording();
  recorder.behavior = 'failToStop';

  await pressButton('Stop');

  expect(getEditor()).toHaveDisplayValue('the first words');
  expect(screen.getByText(/^The audio couldn't be saved/)).toBeVisible();
  expect(await recordingFiles.list()).toEqual([]);
});

test('a full disk is reported before anything is recorded', async () => {
  const { database, recorder } = await renderApp();
  database.writeError = DISK_FULL;

  await pressButton('Say something');

  expect(screen.getByText(/Check that it has free storage/)).toBeVisible();
  expect(recorder.startCount).toBe(0);
});
