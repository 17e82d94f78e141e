import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { getButton, pressButton, renderApp } from '../../../test/support/app';
import { buildPiles, buildPrompt, buildSpokenPrompt } from '../../../test/support/builders';
import * as exportModule from '../../backup/createExport';

const { createExport } = exportModule;

async function renderSettings(library = { prompts: [buildPrompt()] }) {
  const services = await renderApp(library);
  await pressButton('Settings');
  return services;
}

test("an export has exactly the format's keys", async () => {
  const [pile] = buildPiles('Writing');
  const prompt = buildSpokenPrompt({ pileId: pile.id, copyCount: 2 });
  const { id, text, pileId, createdAt, updatedAt, copyCount, lastCopiedAt } = prompt;
  const { backupFiles } = await renderSettings({ prompts: [prompt], piles: [pile] });

  await pressButton(/^Export backup/);

  expect(JSON.parse(backupFiles.savedFiles[0].text)).toEqual({
    format: 'prompt-backup',
    version: 1,
    exportedAt: expect.stringMatching(/^2027-01-10T12:00:\d\d\.\d{3}Z$/),
    piles: [pile],
    prompts: [{ id, text, pileId, createdAt, updatedAt, copyCount, lastCopiedAt }],
  });
});

test("an export's file name has a timestamp", async () => {
  const { backupFiles } = await renderSettings();

  await pressButton(/^Export backup/);

  expect(backupFiles.savedFiles[0].fileName).toMatch(/^saypile-backup-2027-01-\d\d-\d{6}\.json$/);
});

test('the confirmation says how many prompts without text were left out', async () => {
  await renderSettings({ prompts: [buildPrompt(), buildSpokenPrompt({ text: '' })] });

  await pressButton(/^Export backup/);

  expect(screen.getByText('Backup saved with 1 prompt.')).toBeVisible();
  expect(screen.getByText('Left out: 1 recording with no text.')).toBeVisible();
});

test('an export in progress shows a busy state', async () => {
  const { backupFiles } = await renderSettings();
  backupFiles.save = () => new Promise(() => {});

  await pressButton(/^Export backup/);

  expect(getButton(/Preparing your backup/)).toBeDisabled();
});

test('cancelling an export is silent', async () => {
  const { backupFiles, screenReader } = await renderSettings();
  backupFiles.saveResult = 'cancelled';

  await pressButton(/^Export backup/);

  expect(screenReader.announcements).toEqual([]);
  expect(getButton(/^Export backup/)).toBeEnabled();
});

test('a failed export is never reported as saved', async () => {
  const { backupFiles } = await renderSettings();
  backupFiles.saveResult = new Error('EACCES');

  await pressButton(/^Export backup/);

  expect(screen.getByText(/^Your backup wasn't saved/)).toBeVisible();
  expect(screen.queryByText(/^Backup saved/)).toBeNull();
});

describe('a backup in two files', () => {
  async function renderWithSmallLimit() {
    jest
      .spyOn(exportModule, 'createExport')
      .mockImplementationOnce((...args) => createExport(...args, 100));
    return renderSettings({ prompts: [buildPrompt(), buildPrompt()] });
  }

  test('is confirmed with the number of files', async () => {
    const { backupFiles } = await renderWithSmallLimit();

    await pressButton(/^Export backup/);

    expect(backupFiles.savedFiles).toHaveLength(2);
    expect(screen.getByText(/It is in 2 files/)).toBeVisible();
  });

  test('is reported as incomplete when the second file is cancelled', async () => {
    const { backupFiles } = await renderWithSmallLimit();
    backupFiles.save = jest.fn().mockResolvedValueOnce('saved').mockResolvedValue('cancelled');

    await pressButton(/^Export backup/);

    expect(screen.getByText(/^Your backup is incomplete/)).toBeVisible();
  });
});

test('an empty library has nothing to export', async () => {
  const { backupFiles } = await renderSettings({});

  await pressButton(/^Export backup/);

  expect(screen.getByText(/^Nothing to export/)).toBeVisible();
  expect(backupFiles.savedFiles).toEqual([]);
});

test('"Rate the app" opens the store page', async () => {
  const { storeReview } = await renderSettings();

  await pressButton('Rate the app');

  expect(storeReview).toMatchObject({ storePageCount: 1, requestCount: 0 });
});

test('the language choice marks a language that is not installed', async () => {
  const { recognizer } = await renderSettings();
  recognizer.isAvailable = async locale => locale !== 'hi-IN';

  await pressButton(/^Transcription language/);

  expect(screen.getByRole('radio', { name: /Not available/ })).toHaveTextContent(/हिन्दी/);
});

test.each([
  'stores prompts only',
  'makes no network connections',
  'Use Export backup',
  `Version ${version}`,
])('About says "%s"', async statement => {
  await renderSettings();

  await pressButton('About');

  expect(screen.getByText(statement, { exact: false })).toBeVisible();
});
