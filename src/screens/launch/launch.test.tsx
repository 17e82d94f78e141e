import { screen } from '@testing-library/react-native';

import {
  enterText,
  getCardTexts,
  getEditor,
  launchApp,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import { buildPrompt, buildPrompts, buildSpokenPrompt, NOW } from '../../../test/support/builders';
import { createDatabase, createServices, DISK_FULL } from '../../../test/support/services';
import { updateDeletedAt } from '../../database/promptsTable';
import * as promptText from '../../prompts/text';
import * as normalization from '../../search/normalize';

afterEach(() => jest.restoreAllMocks());

test('the empty state does not show while the library loads', async () => {
  const services = await createServices();
  services.openDatabase = () => new Promise(() => {});

  await launchApp(services);

  expect(screen.getByLabelText('Saypile')).toBeVisible();
  expect(screen.queryByText(/^No prompts yet/)).toBeNull();
});

test('no text is normalized at launch', async () => {
  const services = await createServices({ prompts: buildPrompts('One') });
  const normalize = jest.spyOn(normalization, 'normalizeForSearch');

  await launchApp(services);

  expect(getCardTexts()).toEqual(['One']);
  expect(normalize).not.toHaveBeenCalled();
});

test('unreferenced audio is removed, and referenced audio is kept', async () => {
  const prompt = buildSpokenPrompt();
  const services = await createServices({ prompts: [prompt] });
  await services.recordingFiles.write('recordings/orphan.m4a', 1000);

  await launchApp(services);

  expect(await services.recordingFiles.list()).toEqual([prompt.audioPath]);
});

test('an unreadable database shows an error, and no recording is removed', async () => {
  const services = await createServices();
  services.openDatabase = async () => createDatabase(new Uint8Array(4096).fill(7));
  await services.recordingFiles.write('recordings/kept.m4a', 1000);

  await launchApp(services);

  expect(screen.getByText("Your library didn't open")).toBeVisible();
  expect(await services.recordingFiles.list()).toEqual(['recordings/kept.m4a']);
});

test('"Try again" opens a database that has become readable', async () => {
  const services = await createServices({ prompts: buildPrompts('One') });
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp(services);

  await pressButton('Try again');

  expect(getCardTexts()).toEqual(['One']);
});

test('a database with a newer schemaVersion is left untouched', async () => {
  const prompt = buildPrompt();
  const services = await createServices({ prompts: [prompt] });
  await services.database.executeBatch([
    updateDeletedAt(prompt.id, NOW),
    { sql: 'UPDATE app_state SET schema_version = 99' },
  ]);
  const fileBytes = services.database.exportFile();

  await launchApp(services);

  expect(screen.getByText('Update Saypile to continue')).toBeVisible();
  expect(services.database.exportFile()).toEqual(fileBytes);
});

test('the library opens on a full disk, although its deleted rows cannot be purged', async () => {
  const prompts = buildPrompts('Kept', 'Deleted');
  const services = await createServices({ prompts });
  await services.database.executeBatch([updateDeletedAt(prompts[1].id, NOW)]);
  services.database.writeError = DISK_FULL;

  await launchApp(services);

  expect(getCardTexts()).toEqual(['Kept']);
});

test('a render error shows a recovery screen, and "Try again" returns to the draft', async () => {
  await renderApp();
  await pressButton('Type');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const countCharacters = jest.spyOn(promptText, 'countCharacters').mockImplementation(() => {
    throw new Error('Render error');
  });
  await enterText('Prompt text', 'Unsaved');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  countCharacters.mockRestore();
  await pressButton('Try again');

  expect(getEditor()).toHaveDisplayValue('Unsaved');
});
