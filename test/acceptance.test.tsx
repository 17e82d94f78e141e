import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  chooseBackup,
  chooseFromCardMenu,
  chooseOption,
  enterText,
  getButton,
  getCard,
  getCardTexts,
  getEditor,
  getImportCount,
  openPiles,
  press,
  pressButton,
  recordPrompt,
  renderApp,
  restartApp,
  searchFor,
  startRecording,
  swipeCard,
  typePrompt,
} from './support/app';
import {
  buildBackup,
  buildPiles,
  buildPrompt,
  buildSpokenPrompt,
  subtractDays,
} from './support/builders';
import { readStoredPrompts } from './support/services';

test('a fresh install shows the empty state and no records', async () => {
  const services = await renderApp();

  expect(screen.getByText('No prompts yet — say or type your first one')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'All 0' })).toBeChecked();
  expect(await readStoredPrompts(services)).toEqual([]);
});

test('a typed prompt is copied exactly in one tap', async () => {
  const { clipboard } = await renderApp();
  await typePrompt('Summarize this in 3 bullets');

  await press(getCard('Summarize this in 3 bullets'));

  expect(getCardTexts()).toHaveLength(1);
  expect(clipboard.text).toBe('Summarize this in 3 bullets');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a prompt copied five times outranks one that is a day newer', async () => {
  const services = await renderApp({
    prompts: [
      buildPrompt({ text: 'Older', createdAt: subtractDays(2) }),
      buildPrompt({ text: 'Newer', createdAt: subtractDays(1) }),
    ],
  });
  for (let copyCount = 0; copyCount < 5; copyCount += 1) await press(getCard('Older'));

  await restartApp(services);

  expect(getCardTexts()).toEqual(['Older', 'Newer']);
});

test('a spoken prompt is transcribed, saved with its audio and replayed', async () => {
  const services = await renderApp();

  await recordPrompt(services, 'Plan a trip');
  expect(services.recognizer.startedLocales).toEqual(['en-US']);
  expect(getEditor()).toHaveDisplayValue('Plan a trip');

  await pressButton('Save');
  expect(within(getCard('Plan a trip')).getByTestId('recording-icon')).toBeVisible();

  await chooseFromCardMenu('Plan a trip', 'Edit');
  await pressButton('Hear it back');
  const [{ audioPath }] = await readStoredPrompts(services);
  expect(audioPath).toMatch(/^recordings\/.+\.m4a$/);
  expect(services.player.playingPath).toBe(audioPath);
});

test('without the language, the recording is kept and the words can be typed', async () => {
  const services = await renderApp();
  services.recognizer.behavior = 'unavailable';

  await startRecording();
  await pressButton('Stop');
  expect(
    screen.getByText(
      "Transcription isn't available for this language on this device. Your recording is saved — type the words or try again later."
    )
  ).toBeVisible();

  await pressButton('Hear it back');
  expect(services.player.playingPath).not.toBeNull();

  await enterText('Prompt text', 'Typed instead');
  await pressButton('Save');
  expect(await readStoredPrompts(services)).toMatchObject([
    { text: 'Typed instead', transcriptionStatus: 'unavailable', audioPath: expect.any(String) },
  ]);
});

test('a denied microphone shows the explanation and records nothing', async () => {
  const { permissions, recorder } = await renderApp();
  permissions.isMicrophoneGranted = false;

  await pressButton('Say something');

  expect(screen.getByText(/needs the microphone/)).toBeVisible();
  expect(getButton('Open Settings')).toBeVisible();
  expect(recorder.startCount).toBe(0);
});

test('Undo after a swipe restores the copy count, the pile and playable audio', async () => {
  const piles = buildPiles('Writing');
  const prompt = buildSpokenPrompt({ copyCount: 7, pileId: piles[0].id });
  const services = await renderApp({ prompts: [prompt], piles });
  await swipeCard(prompt);
  expect(getCardTexts()).toEqual([]);

  await advanceTime(4000);
  await pressButton('Undo');
  await advanceTime(10_000);

  expect(await readStoredPrompts(services)).toEqual([prompt]);
  await chooseFromCardMenu(prompt.text, 'Edit');
  await pressButton('Hear it back');
  expect(services.player.playingPath).toBe(prompt.audioPath);
});

test('deleting a pile leaves its prompts unfiled', async () => {
  const piles = buildPiles('Research');
  const prompts = ['One', 'Two'].map(text => buildPrompt({ text, pileId: piles[0].id }));
  await renderApp({ prompts, piles });

  await openPiles();
  await pressButton(/^Research/);
  await pressButton('Delete pile');
  expect(screen.getByText('Prompts in this pile become unfiled')).toBeVisible();
  await pressButton('Delete pile');
  await pressButton('Back');
  await pressButton('Back');
  await chooseOption('Unfiled 2');

  expect(getCardTexts().sort()).toEqual(['One', 'Two']);
});

test('search combines with the pile filter', async () => {
  const piles = buildPiles('Writing');
  const prompts = [
    buildPrompt({ text: 'Three bullets', pileId: piles[0].id }),
    buildPrompt({ text: 'One paragraph', pileId: piles[0].id }),
    buildPrompt({ text: 'Unfiled bullets' }),
  ];
  await renderApp({ prompts, piles });

  await chooseOption('Writing 2');
  await searchFor('bullets');

  expect(getCardTexts()).toEqual(['Three bullets']);
});

test('a backup restores texts, dates and piles without audio, and only once', async () => {
  const piles = buildPiles('Writing');
  const prompt = buildSpokenPrompt({ pileId: piles[0].id, createdAt: subtractDays(9) });
  const services = await renderApp({ prompts: [prompt], piles });
  await pressButton('Settings');
  await pressButton(/^Export backup/);
  const [{ text: fileText }] = services.backupFiles.savedFiles;
  await pressButton('Back');
  await swipeCard(prompt);

  await pressButton('Settings');
  await chooseBackup(services, fileText);
  await pressButton('Import');
  expect(await readStoredPrompts(services)).toEqual([
    {
      ...prompt,
      audioPath: null,
      audioDurationMs: null,
      locale: null,
      transcriptionStatus: 'none',
    },
  ]);

  await pressButton('Back');
  await chooseBackup(services, fileText);
  expect(getImportCount('New prompts')).toBe('0');
  expect(getImportCount('Duplicates skipped')).toBe('1');
});

test('a file without prompts is rejected and changes nothing', async () => {
  const services = await renderApp({ prompts: [buildPrompt()] });
  const fileBytes = services.database.exportFile();

  await pressButton('Settings');
  await chooseBackup(services, buildBackup({ prompts: undefined, piles: buildPiles('New') }));

  expect(screen.getByText("This file isn't a valid backup")).toBeVisible();
  expect(screen.getByText('It has no prompts list.')).toBeVisible();
  expect(services.database.exportFile()).toEqual(fileBytes);
});

test('a review is requested after a new prompt is saved, never after a copy', async () => {
  const prompt = buildPrompt();
  const { database, storeReview } = await renderApp({ prompts: [prompt] });
  await database.executeBatch([
    { sql: 'UPDATE app_state SET total_copies = 10, new_prompts_saved = 5' },
  ]);

  await press(getCard(prompt.text));
  expect(storeReview.requestCount).toBe(0);

  await typePrompt('A new prompt');
  expect(storeReview.requestCount).toBe(1);
});
