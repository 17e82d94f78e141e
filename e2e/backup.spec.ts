import { readFileSync } from 'node:fs';

import { buildBackup, buildBackupPrompt } from '../test/support/builders';
import {
  chooseBackupFile,
  getCard,
  openApp,
  readClipboard,
  SAMPLE,
  scrollList,
  tapButton,
  typePrompt,
} from './support/app';
import { expect, test } from './support/fixtures';

async function importIntoEmptyLibrary(page, contents) {
  await openApp(page);
  await tapButton(page, 'Settings');
  await chooseBackupFile(page, contents);
  await tapButton(page, 'Import');
  await tapButton(page, 'Go to library');
}

test('an exported file imports into an empty library', async ({ page }) => {
  await openApp(page, SAMPLE);
  await tapButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, /^Export backup/);
  const fileBytes = readFileSync(await (await download).path());

  await importIntoEmptyLibrary(page, fileBytes);
  await getCard(page, 'अनुवाद').tap();

  await expect(page.getByRole('radio', { name: 'All 23' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Writing 8' })).toBeVisible();
  expect(await readClipboard(page)).toBe('इस संदेश का सरल हिंदी में अनुवाद करो, ताकि माँ आसानी से समझ सकें।');
});

test.describe('with 3,000 prompts, scrolled far down', () => {
  test.beforeEach(async ({ page }) => {
    const prompts = Array.from({ length: 3000 }, (_, index) =>
      buildBackupPrompt({
        text: `Prompt ${index}.`,
        createdAt: new Date(Date.UTC(2026, 0, 1) - index * 1000).toISOString(),
      })
    );
    await importIntoEmptyLibrary(page, JSON.stringify(buildBackup({ prompts })));
    await scrollList(page, 40_000);
    await getCard(page, 'Prompt 0.').waitFor({ state: 'detached' });
  });

  test('at most 30 cards are mounted', async ({ page }) => {
    const cardCount = await page.getByTestId('prompt-card').count();

    expect(cardCount).toBeGreaterThan(5);
    expect(cardCount).toBeLessThanOrEqual(30);
  });

  test('a just-saved prompt is scrolled into view', async ({ page }) => {
    await typePrompt(page, 'Just saved');

    await expect(getCard(page, 'Just saved')).toBeInViewport();
  });

  test('a search shows its results from the top', async ({ page }) => {
    await page.getByRole('searchbox').fill('prompt 1');

    await expect(getCard(page, 'Prompt 1.')).toBeInViewport();
  });
});
