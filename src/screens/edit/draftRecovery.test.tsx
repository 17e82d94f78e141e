import { screen } from '@testing-library/react-native';

import {
  chooseFromCardMenu,
  chooseOption,
  emitEvent,
  enterText,
  getButton,
  getCardTexts,
  getEditor,
  pressButton,
  queryEditor,
  recordPrompt,
  renderApp,
  restartApp,
  startRecording,
  typePrompt,
} from '../../../test/support/app';
import { buildPiles, buildPrompts } from '../../../test/support/builders';
import { DISK_FULL } from '../../../test/support/services';

test('a termination in the editor restores the text, the pile and the recording', async () => {
  const services = await renderApp({ piles: buildPiles('Writing') });
  await recordPrompt(services, 'Spoken');
  await enterText('Prompt text', 'Spoken and typed');
  await chooseOption('Writing');

  const { player } = await restartApp(services);
  await pressButton('Hear it back');

  expect(getEditor()).toHaveDisplayValue('Spoken and typed');
  expect(screen.getByRole('radio', { name: 'Writing' })).toBeChecked();
  expect(screen.getByText(/we kept it for you/)).toBeVisible();
  expect(player.playingPath).not.toBeNull();
});

test('a restored edit saves over its prompt', async () => {
  const services = await renderApp({ prompts: buildPrompts('Before') });
  await chooseFromCardMenu('Before', 'Edit');
  await enterText('Prompt text', 'After');

  await restartApp(services);
  await pressButton('Save');

  expect(getCardTexts()).toEqual(['After']);
});

test('a saved draft is not restored', async () => {
  const services = await renderApp();
  await typePrompt('Saved');

  await restartApp(services);

  expect(queryEditor()).toBeNull();
});

test('a discarded draft is not restored', async () => {
  const services = await renderApp();
  await recordPrompt(services, 'Spoken');
  await pressButton('Back');
  await pressButton('Discard');

  await restartApp(services);

  expect(queryEditor()).toBeNull();
});

test('a termination while recording restores the words without the unplayable audio', async () => {
  const services = await renderApp();
  await startRecording();
  await emitEvent(() => services.recognizer.emitPartial('words so far'));

  const { recordingFiles } = await restartApp(services);

  expect(getEditor()).toHaveDisplayValue('words so far');
  expect(screen.getByText(/kept the words, but not the audio/)).toBeVisible();
  expect(await recordingFiles.list()).toEqual([]);
});

test('a termination while recording restores playable audio as not transcribed', async () => {
  const services = await renderApp();
  await startRecording();
  const [audioPath] = await services.recordingFiles.list();
  await services.recordingFiles.write(audioPath, 7000);

  await restartApp(services);

  expect(screen.getByText('0:00 / 0:07')).toBeVisible();
  expect(getButton('Transcribe again')).toBeVisible();
});

test('a draft with neither words nor playable audio is dropped', async () => {
  const services = await renderApp();
  await startRecording();

  const { recordingFiles } = await restartApp(services);

  expect(queryEditor()).toBeNull();
  expect(await recordingFiles.list()).toEqual([]);
});

test('the editor warns while the draft cannot be stored', async () => {
  const { database } = await renderApp();
  await pressButton('Type');
  database.writeError = DISK_FULL;

  await enterText('Prompt text', 'Unprotected');

  expect(screen.getByText(/would be lost if Saypile closed/)).toBeVisible();
});

test('a discard that cannot be stored says that the draft may come back', async () => {
  const { database } = await renderApp();
  await pressButton('Type');
  await enterText('Prompt text', 'Discarded');
  database.writeError = DISK_FULL;

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText(/may come back/)).toBeOnTheScreen();
});
