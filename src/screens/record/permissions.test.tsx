import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  emitEvent,
  getEditor,
  pressButton,
  renderApp,
  returnFromBackground,
  startRecording,
} from '../../../test/support/app';

/** Android's dialog sends the app to the background, and answers before the app is active again. */
async function answerAndroidDialog({ permissions, lifecycle }) {
  permissions.showDialog = async () => lifecycle.setState('background');
  await pressButton('Say something');
  await emitEvent(() => lifecycle.setState('active'));
}

test("recording starts once after Android's permission dialog", async () => {
  const services = await renderApp();

  await answerAndroidDialog(services);

  expect(services.recorder.startCount).toBe(1);
  expect(screen.getByText('Listening')).toBeVisible();
});

test("a denial in Android's dialog does not request permission again", async () => {
  const services = await renderApp();
  services.permissions.isMicrophoneGranted = false;

  await answerAndroidDialog(services);
  await returnFromBackground(services);

  expect(services.permissions.requestCount).toBe(1);
  expect(screen.getByText('The microphone is off')).toBeVisible();
});

test('the sheet notices a permission that was granted in Settings', async () => {
  const services = await renderApp();
  services.permissions.isMicrophoneGranted = false;
  await pressButton('Say something');
  await pressButton('Open Settings');

  services.permissions.isMicrophoneGranted = true;
  await returnFromBackground(services);

  expect(services.permissions.openSettingsCount).toBe(1);
  expect(services.recorder.isRecording).toBe(true);
});

test('typing still works with the microphone denied', async () => {
  const { permissions } = await renderApp();
  permissions.isMicrophoneGranted = false;
  await pressButton('Say something');

  await pressButton('Type instead');

  expect(getEditor()).toBeVisible();
});

test('cancelling during the permission dialog records nothing', async () => {
  const { permissions, recorder } = await renderApp();
  permissions.showDialog = () => new Promise(resolve => setTimeout(resolve, 3000));
  await pressButton('Say something');

  await pressButton('Cancel');
  await advanceTime(3000);

  expect(recorder.startCount).toBe(0);
});

test('without speech permission it records, never starts the recognizer and offers Settings', async () => {
  const { permissions, recognizer } = await renderApp();
  permissions.isSpeechGranted = false;

  await startRecording();
  expect(screen.getByText('Open Settings')).toBeVisible();
  await pressButton('Stop');

  expect(recognizer.startedLocales).toEqual([]);
  expect(screen.getByText(/^Transcription isn't available/)).toBeVisible();
  expect(screen.getByText('Open Settings')).toBeVisible();
});
