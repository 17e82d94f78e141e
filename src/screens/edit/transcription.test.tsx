import { screen } from '@testing-library/react-native';

import { SCRIPTS } from '../../../dev/fakes/FakeRecognizer';
import {
  advanceTime,
  chooseOption,
  enterText,
  getButton,
  getCard,
  getEditor,
  launchApp,
  press,
  pressButton,
  restartApp,
} from '../../../test/support/app';
import { buildSpokenPrompt } from '../../../test/support/builders';
import { createServices, readStoredPrompts } from '../../../test/support/services';
import { readDraft } from '../../database/draftTable';

const TRANSCRIPTION_MS = 2000;

async function renderEditor(transcriptionStatus = 'failed', recognizerFields = {}) {
  const prompt = buildSpokenPrompt({ text: '', transcriptionStatus });
  const services = await createServices({ prompts: [prompt] });
  Object.assign(services.recognizer, recognizerFields);
  await launchApp(services);
  await press(getCard('Recording — no text yet'));
  return services;
}

async function renderWhileTranscribing(recognizerFields?) {
  const services = await renderEditor('failed', recognizerFields);
  await pressButton('Transcribe again');
  await pressButton('Transcribe');
  return services;
}

test('"Transcribe again" fills an empty text in the chosen language', async () => {
  const services = await renderEditor();

  await pressButton('Transcribe again');
  await chooseOption('हिन्दी');
  await pressButton('Transcribe');
  await advanceTime(TRANSCRIPTION_MS);
  await pressButton('Save');

  expect(await readStoredPrompts(services)).toMatchObject([
    { text: SCRIPTS['hi-IN'], locale: 'hi-IN', transcriptionStatus: 'done' },
  ]);
});

test('a running transcription is pending and keeps the screen awake', async () => {
  const { database, keepAwake } = await renderWhileTranscribing();

  expect(await readDraft(database)).toMatchObject({ transcriptionStatus: 'pending' });
  expect(keepAwake.lockCount).toBe(1);
});

describe('when the user has typed in the meantime', () => {
  beforeEach(async () => {
    await renderWhileTranscribing();
    await enterText('Prompt text', 'My own words');
    await advanceTime(TRANSCRIPTION_MS);
  });

  test('the typed text stays unless the user replaces it', async () => {
    await pressButton('Keep my text');

    expect(getEditor()).toHaveDisplayValue('My own words');
  });

  test('Replace uses the transcript', async () => {
    await pressButton('Replace');

    expect(getEditor()).toHaveDisplayValue(SCRIPTS['en-US']);
  });
});

test('a transcription does not reach the next prompt after the user has left', async () => {
  const { keepAwake } = await renderWhileTranscribing();

  await pressButton('Back');
  await pressButton('Type');
  await advanceTime(TRANSCRIPTION_MS);

  expect(getEditor()).toHaveDisplayValue('');
  expect(keepAwake.lockCount).toBe(0);
});

test('Cancel returns the status to failed', async () => {
  await renderWhileTranscribing();

  await pressButton('Cancel');
  await advanceTime(TRANSCRIPTION_MS);

  expect(getEditor()).toHaveDisplayValue('');
  expect(getButton('Transcribe again')).toBeVisible();
});

test('a pending status is saved as failed', async () => {
  const services = await renderWhileTranscribing();

  await pressButton('Save');

  expect(await readStoredPrompts(services)).toMatchObject([{ transcriptionStatus: 'failed' }]);
});

test('a pending status found at launch returns to failed', async () => {
  const services = await renderWhileTranscribing();
  await enterText('Prompt text', 'Unsaved');

  await restartApp(services);

  expect(getButton('Transcribe again')).toBeVisible();
});

test('a language that is still missing shows the unavailable message', async () => {
  await renderWhileTranscribing({ behavior: 'unavailable' });

  expect(screen.getByText(/^Transcription isn't available/)).toBeVisible();
});

test('where the phone can download the language, the editor offers that', async () => {
  const { recognizer } = await renderEditor('unavailable', { installMethod: 'download' });

  await pressButton('Download language');

  expect(recognizer.downloadedLocales).toEqual(['en-US']);
  expect(screen.getByText(/was asked to download/)).toBeVisible();
});

test('where languages are added in the system settings, the editor says where', async () => {
  await renderEditor('unavailable', { installMethod: 'systemSettings' });

  expect(screen.getByText(/General › Keyboard/)).toBeVisible();
  expect(screen.queryByText('Download language')).toBeNull();
});

test('a download request is confirmed before the download ends', async () => {
  await renderEditor('unavailable', { downloadLanguage: () => new Promise(() => {}) });

  await pressButton('Download language');

  expect(screen.getByText(/was asked to download/)).toBeVisible();
});

test('a failed download can be requested again', async () => {
  await renderEditor('unavailable', {
    downloadLanguage: () => Promise.reject(new Error('Failed')),
  });

  await pressButton('Download language');

  expect(screen.getByText(/^The language wasn't downloaded/)).toBeOnTheScreen();
  expect(getButton('Download language')).toBeVisible();
});
