import { SCRIPTS } from '../dev/fakes/FakeRecognizer';
import {
  getButton,
  getCard,
  getEditor,
  getText,
  openApp,
  openCardMenu,
  readClipboard,
  startRecording,
  stopRecording,
  tapButton,
  typePrompt,
} from './support/app';
import { expect, test } from './support/fixtures';
import { dragBy } from './support/touch';

async function speakPrompt(page) {
  await startRecording(page);
  await getText(page, SCRIPTS['en-IN']).waitFor();
  await stopRecording(page);
}

test('the preview opens empty', async ({ page }) => {
  await openApp(page);

  await expect(getText(page, 'No prompts yet — say or type your first one')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'All 0' })).toBeChecked();
});

test('a typed prompt survives a reload and is copied exactly in one tap', async ({ page }) => {
  const text = '  Summarize this in 3 bullets\n\nहिंदी में 🙂 <b>"x"</b>\n';
  await openApp(page);
  await typePrompt(page, text);

  await page.reload();
  await getCard(page, 'Summarize').tap();

  await expect(getText(page, 'Copied')).toBeVisible();
  expect(await readClipboard(page)).toBe(text);
});

test('a spoken prompt survives a reload and is copied exactly in one tap', async ({ page }) => {
  await openApp(page);
  await speakPrompt(page);
  await tapButton(page, 'Save');
  await getButton(page, 'Type').waitFor();

  await page.reload();
  await getCard(page, 'Jaipur').tap();

  expect(await readClipboard(page)).toBe(SCRIPTS['en-IN']);
  await expect(page.getByTestId('recording-icon')).toBeVisible();
});

test('a saved recording plays after a reload', async ({ page }) => {
  await openApp(page);
  await speakPrompt(page);
  await tapButton(page, 'Save');
  await getButton(page, 'Type').waitFor();
  await page.reload();

  await openCardMenu(page, 'Jaipur');
  await tapButton(page, 'Edit');
  await tapButton(page, 'Hear it back');

  await expect(getText(page, /^0:(?!00)\d\d \//)).toBeVisible();
});

test('dragging the slider seeks', async ({ page }) => {
  await openApp(page);
  await speakPrompt(page);

  await dragBy(page.getByRole('slider'), 60, 0);

  await expect(getText(page, /^0:(?!00)\d\d \//)).toBeVisible();
});

test('an often copied prompt ranks first after a reload, not before', async ({ page }) => {
  await openApp(page);
  await typePrompt(page, 'Older');
  await typePrompt(page, 'Newer');
  const getTop = async text => (await getCard(page, text).boundingBox())!.y;
  const topBefore = await getTop('Older');

  for (let copyCount = 0; copyCount < 5; copyCount += 1) await getCard(page, 'Older').tap();
  await getText(page, 'Copied').waitFor({ state: 'hidden' });
  expect(await getTop('Older')).toBe(topBefore);

  await page.reload();
  await expect.poll(async () => (await getTop('Older')) < (await getTop('Newer'))).toBe(true);
});

test('the editor keeps the caret where the user types', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Type');

  await page.keyboard.type('ac');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('b1');

  await expect(getEditor(page)).toHaveValue('ab1c');
});
