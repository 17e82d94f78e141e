import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const FRAME_MS = 16;

/** Starts a touch at the center of `target`. Playwright's own touch API can only tap. */
export async function startTouch(target: Locator) {
  const page = target.page();
  await target.hover({ trial: true });
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });

  return {
    async moveBy(deltaX: number, deltaY: number) {
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        const fraction = step / STEP_COUNT;
        const point = { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await page.waitForTimeout(FRAME_MS);
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function dragBy(target: Locator, deltaX: number, deltaY: number) {
  const touch = await startTouch(target);
  await touch.moveBy(deltaX, deltaY);
  // A release in motion is a fling, and Chromium discards the tap that follows one.
  await target.page().waitForTimeout(150);
  await touch.release();
}
