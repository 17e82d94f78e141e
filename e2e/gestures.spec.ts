import {
  failWrites,
  getButton,
  getCard,
  getText,
  openApp,
  openPiles,
  readClipboard,
  SAMPLE,
  tapButton,
  waitForSheetToClose,
} from './support/app';
import { expect, test } from './support/fixtures';
import { dragBy, startTouch } from './support/touch';

const CARD = 'Summarize this';
const CARD_LEFT = 16;

async function getLeft(locator) {
  return (await locator.boundingBox())?.x;
}

test.beforeEach(async ({ page }) => {
  await openApp(page, SAMPLE);
  await page.evaluate(() => navigator.clipboard.writeText('untouched'));
});

test('a long swipe deletes without copying, and Undo brings the card back', async ({ page }) => {
  await dragBy(getCard(page, CARD), -180, 0);
  await expect(getCard(page, CARD)).toHaveCount(0);

  await tapButton(page, 'Undo');

  await expect.poll(() => getLeft(getCard(page, CARD))).toBe(CARD_LEFT);
  expect(await readClipboard(page)).toBe('untouched');
});

test('Undo brings back the last card of a list', async ({ page }) => {
  await page.getByRole('radio', { name: 'Family 2' }).tap();
  await dragBy(getCard(page, 'vegetarian'), -180, 0);

  await tapButton(page, 'Undo');

  await expect.poll(() => getLeft(getCard(page, 'vegetarian'))).toBe(CARD_LEFT);
});

test('a short swipe springs back without copying', async ({ page }) => {
  await dragBy(getCard(page, CARD), -70, 0);

  await expect.poll(() => getLeft(getCard(page, CARD))).toBe(CARD_LEFT);
  await expect(page.getByRole('radio', { name: 'All 24' })).toBeVisible();
  expect(await readClipboard(page)).toBe('untouched');
});

test('a swipe with a mouse does not copy', async ({ page }) => {
  const { y } = (await getCard(page, CARD).boundingBox())!;

  await page.mouse.move(250, y + 20);
  await page.mouse.down();
  await page.mouse.move(180, y + 20, { steps: 8 });
  await page.mouse.up();

  await expect.poll(() => getLeft(getCard(page, CARD))).toBe(CARD_LEFT);
  expect(await readClipboard(page)).toBe('untouched');
});

test('a vertical drag scrolls the list without copying', async ({ page }) => {
  await dragBy(getCard(page, 'Review this pull request'), 0, -350);

  await expect(getCard(page, 'Rewrite this so')).not.toBeInViewport();
  expect(await readClipboard(page)).toBe('untouched');
});

test('a long press opens the menu without copying', async ({ page }) => {
  const touch = await startTouch(getCard(page, CARD));
  await getButton(page, 'Share').waitFor();
  await touch.release();

  await tapButton(page, 'Move to pile');

  await expect(page.getByRole('dialog', { name: 'Move to pile' })).toBeVisible();
  expect(await readClipboard(page)).toBe('untouched');
});

test('a double tap on "Say something" does not reach the Stop button', async ({ page }) => {
  await page.clock.install();
  await openApp(page, SAMPLE);
  const { x, y } = (await getButton(page, 'Say something').boundingBox())!;
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(x + 180, y + 40);
  await page.clock.runFor(250);
  await page.touchscreen.tap(x + 180, y + 40);
  await page.clock.runFor(2000);

  await expect(getText(page, 'Listening')).toBeVisible();
});

test('a tap on the scrim closes the menu', async ({ page }) => {
  await getButton(page, 'More actions').first().tap();

  await page.getByTestId('sheet-scrim').tap();

  await waitForSheetToClose(page);
});

test('with the search field focused, one tap copies', async ({ page }) => {
  await page.getByRole('searchbox').fill('3 bullets');

  await getCard(page, CARD).tap();

  await expect(getText(page, 'Copied')).toBeVisible();
  expect(await readClipboard(page)).toBe('Summarize this in 3 bullets');
});

test('dragging a pile by its handle stores the new order', async ({ page }) => {
  await openPiles(page);

  await dragBy(page.getByTestId('drag-handle-Writing'), 0, 150);
  await page.waitForFunction(() => window.preview.fakes.screenReader.announcements.length > 0);
  await page.reload();

  await expect(page.getByRole('radio')).toHaveText([
    /All/,
    /Unfiled/,
    /Code/,
    /Research/,
    /Writing/,
    /Family/,
  ]);
});

test('a dragged pile returns to its position when the order cannot be stored', async ({ page }) => {
  await openPiles(page);
  const handle = page.getByTestId('drag-handle-Writing');
  await handle.hover({ trial: true });
  const { y } = (await handle.boundingBox())!;
  await failWrites(page);

  await dragBy(handle, 0, 150);

  await expect(getText(page, "The new order wasn't saved")).toBeVisible();
  await expect.poll(async () => (await handle.boundingBox())!.y).toBeCloseTo(y, 0);
});
