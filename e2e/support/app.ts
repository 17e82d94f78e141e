import { expect, type Page } from '@playwright/test';

export const SAMPLE = '?library=sample';

export async function openApp(page: Page, query = '') {
  await page.goto(`/${query}`);
  await getButton(page, 'Say something').waitFor();
}

/** Has `configure` change the fakes before each launch. It runs in the page. */
export async function configureBeforeLaunch(page: Page, configure: (controls) => void) {
  await page.addInitScript(`window.configurePreview = ${configure}`);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).tap();
}

/** Ignores the screens beneath the current one. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getCard(page: Page, text: string) {
  return page.getByTestId('prompt-card').filter({ hasText: text, visible: true });
}

export function getEditor(page: Page) {
  return page.getByRole('textbox', { name: 'Prompt text' });
}

export async function openCardMenu(page: Page, text: string) {
  await getCard(page, text).scrollIntoViewIfNeeded();
  await getCard(page, text).locator('..').getByRole('button', { name: 'More actions' }).tap();
}

export async function openPiles(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, /^Piles/);
  await getButton(page, 'Add pile').waitFor();
  // The list cannot be dragged until it has measured its rows.
  await page.waitForTimeout(600);
}

export async function waitForSheetToClose(page: Page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function typePrompt(page: Page, text: string) {
  await tapButton(page, 'Type');
  await getEditor(page).fill(text);
  await tapButton(page, 'Save');
  await getButton(page, 'Type').waitFor();
}

export function waitForRecorderPosition(page: Page, positionMs: number) {
  return page.waitForFunction(ms => window.preview.fakes.recorder.positionMs >= ms, positionMs);
}

export async function startRecording(page: Page) {
  await tapButton(page, 'Say something');
  await waitForRecorderPosition(page, 1000);
}

export async function stopRecording(page: Page) {
  await tapButton(page, 'Stop');
  await getEditor(page).waitFor();
}

export async function chooseBackupFile(page: Page, contents: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Import backup/);
  const buffer = Buffer.from(contents);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export function failWrites(page: Page) {
  return page.evaluate(() => {
    window.preview.fakes.database.writeError = new Error('database or disk is full');
  });
}

export function scrollList(page: Page, distance: number) {
  return page
    .getByTestId('prompt-card')
    .first()
    .evaluate((card, top) => {
      let list = card;
      while (
        list.scrollHeight <= list.clientHeight ||
        getComputedStyle(list).overflowY !== 'auto'
      ) {
        list = list.parentElement!;
      }
      list.scrollBy({ top });
    }, distance);
}
