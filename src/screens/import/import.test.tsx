import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseBackup,
  getButton,
  getCardTexts,
  getImportCount,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {
  buildBackup,
  buildBackupPrompt,
  buildPiles,
  buildPrompt,
  subtractDays,
} from '../../../test/support/builders';
import { DISK_FULL, readStoredPrompts } from '../../../test/support/services';

const existingPrompt = buildPrompt({ text: 'Existing' });
const backup = buildBackup({
  piles: buildPiles('Writing'),
  prompts: [
    buildBackupPrompt({ text: 'Older', createdAt: subtractDays(9) }),
    buildBackupPrompt({ text: 'Popular', copyCount: 4 }),
    buildBackupPrompt({ text: 'Changed', id: existingPrompt.id }),
    buildBackupPrompt({ text: ' ' }),
  ],
});

async function renderSettings() {
  const services = await renderApp({ prompts: [existingPrompt] });
  await pressButton('Settings');
  return services;
}

async function renderPreview(contents = backup) {
  const services = await renderSettings();
  await chooseBackup(services, contents);
  return services;
}

test('the preview shows what will be added, skipped and left out', async () => {
  await renderPreview();

  expect(['New prompts', 'New piles', 'Duplicates skipped'].map(getImportCount)).toEqual([
    '2',
    '1',
    '1',
  ]);
  expect(screen.getByText(/1 empty prompt is left out/)).toBeVisible();
});

test('an import adds its prompts in rank order and changes no existing one', async () => {
  await renderPreview();

  await pressButton('Import');
  await pressButton('Go to library');

  expect(getCardTexts()).toEqual(['Popular', 'Existing', 'Older']);
});

test('Cancel in the preview imports nothing', async () => {
  const services = await renderPreview();

  await pressButton('Cancel');

  expect(await readStoredPrompts(services)).toEqual([existingPrompt]);
});

test('cancelling the picker stays in Settings', async () => {
  await renderSettings();

  await pressButton(/^Import backup/);

  expect(getButton(/^Export backup/)).toBeVisible();
});

test('a file that is slow to read shows a busy state, then its preview', async () => {
  const { backupFiles } = await renderSettings();
  const readText = () => new Promise(resolve => setTimeout(resolve, 3000, JSON.stringify(backup)));
  backupFiles.fileToPick = { readText };

  await pressButton(/^Import backup/);
  expect(screen.getByText('Reading the backup…')).toBeVisible();

  await advanceTime(3000);
  expect(screen.getByText('Ready to import')).toBeVisible();
});

test('an inaccessible file is not called invalid', async () => {
  const { backupFiles } = await renderSettings();
  backupFiles.fileToPick = { readText: () => Promise.reject(new Error('ENOENT')) };

  await pressButton(/^Import backup/);

  expect(screen.getByText("The file couldn't be read")).toBeVisible();
});

test('another file can be chosen after a rejection', async () => {
  const { backupFiles } = await renderPreview('not json');

  backupFiles.selectText(JSON.stringify(backup));
  await pressButton('Choose another file');

  expect(screen.getByText('Ready to import')).toBeVisible();
});

test('a failed write says so and can be tried again', async () => {
  const services = await renderPreview();
  services.database.writeError = DISK_FULL;
  await pressButton('Import');
  expect(screen.getByText(/^Nothing was imported/)).toBeVisible();

  services.database.writeError = null;
  await pressButton('Import');

  expect(await readStoredPrompts(services)).toHaveLength(3);
});

test('the screen cannot be left while the import is being written', async () => {
  const { database } = await renderPreview();
  database.onCommit = () => new Promise(() => {});
  await pressButton('Import');

  await pressButton('Back');

  expect(screen.getByText('Importing…')).toBeVisible();
});
