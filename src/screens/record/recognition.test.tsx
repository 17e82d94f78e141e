import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseOption,
  emitEvent,
  getButton,
  getEditor,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
  startRecording,
} from '../../../test/support/app';
import { createServices } from '../../../test/support/services';
import { readDraft } from '../../database/draftTable';

test('words on both sides of a silence are joined by one space', async () => {
  const { recognizer, database } = await renderApp();
  await startRecording();

  await emitEvent(() => recognizer.emitFinal('First part.'));
  await advanceTime(5000);
  await emitEvent(() => recognizer.emitPartial('Second part'));
  await pressButton('Stop');

  expect(getEditor()).toHaveDisplayValue('First part. Second part');
  expect(await readDraft(database)).toMatchObject({ transcriptionStatus: 'done' });
});

test.each(['manual', 'hangOnStart', 'hangOnStop'])(
  'with a silent recognizer (%s), Stop finishes within 2 s and the audio plays',
  async behavior => {
    const { recognizer, recorder, database, player } = await renderApp();
    recognizer.behavior = behavior;
    await startRecording(3000);

    fireEvent.press(getButton('Stop'));
    await advanceTime(2000);
    expect(recorder.isRecording).toBe(false);
    expect(await readDraft(database)).toMatchObject({ transcriptionStatus: 'failed' });

    await advanceTime(200);
    await pressButton('Hear it back');
    expect(player.playingPath).not.toBeNull();
  }
);

test('a recognizer failure at 0:20 keeps its words and all 40 s of audio', async () => {
  const { recognizer, recorder } = await renderApp();
  await startRecording();
  recorder.positionMs = 20_000;
  await emitEvent(() => recognizer.emitPartial('the first words'));
  await emitEvent(() => recognizer.emitError('failed'));
  expect(screen.getByText(/still being recorded/)).toBeVisible();

  await advanceTime(40_000 - recorder.positionMs);
  await pressButton('Stop');

  expect(getEditor()).toHaveDisplayValue('the first words');
  expect(screen.getByText('0:00 / 0:40')).toBeVisible();
  expect(getButton('Transcribe again')).toBeVisible();
});

test('a language change restarts only the recognizer and keeps the words', async () => {
  const { recognizer, recorder, database } = await renderApp();
  await startRecording();
  await emitEvent(() => recognizer.emitPartial('Translate'));

  await chooseOption('हिन्दी');
  await emitEvent(() => recognizer.emitPartial('नमस्ते दुनिया'));
  await pressButton('Stop');

  expect(recognizer.startedLocales).toEqual(['en-US', 'hi-IN']);
  expect(recorder.startCount).toBe(1);
  expect(await readDraft(database)).toMatchObject({
    text: 'Translate नमस्ते दुनिया',
    locale: 'hi-IN',
  });
});

test("the first language follows the device's", async () => {
  const services = await createServices();
  services.device.languageTag = 'hi-IN';
  await launchApp(services);

  await startRecording();

  expect(services.recognizer.startedLocales).toEqual(['hi-IN']);
});

async function recordInHindiAndCancel() {
  await startRecording();
  await chooseOption('हिन्दी');
  await pressButton('Cancel');
}

test('the picker starts on the last used language, also after a restart', async () => {
  const services = await renderApp();
  await recordInHindiAndCancel();

  await restartApp(services);
  await startRecording();

  expect(screen.getByRole('radio', { name: 'हिन्दी' })).toBeChecked();
});

test('changing the default language clears the last used one', async () => {
  const services = await renderApp();
  await recordInHindiAndCancel();
  await pressButton('Settings');
  await pressButton(/^Transcription language/);
  await chooseOption('English (India)');

  const { recognizer } = await restartApp(services);
  await startRecording();

  expect(recognizer.startedLocales).toEqual(['en-IN']);
});
