import AxeBuilder from '@axe-core/playwright';

import { SCREEN_STATES } from './states';
import { getButton, openApp, SAMPLE } from './support/app';
import { emulatePhone, SMALL_PHONE } from './support/display';
import { expect, test } from './support/fixtures';

const MIN_TARGET_SIZE = 44;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

function findSmallTargets(page) {
  const roles = ['button', 'radio', 'slider', 'textbox', 'searchbox'];
  const targets = roles.map(role => page.getByRole(role)).reduce((all, next) => all.or(next));
  return targets.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(element => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE
  );
}

// The contrast of both themes is tested in src/theme/.
for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious finding and no small target`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await emulatePhone(page, SMALL_PHONE);
    await state.enter(page);

    expect(await findSmallTargets(page)).toEqual([]);
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}

test('a sheet hides the screen beneath it from screen readers', async ({ page }) => {
  await openApp(page, SAMPLE);

  await getButton(page, 'More actions').first().tap();

  await expect(page.getByRole('button')).toHaveText([/Share/, /Edit/, /Move/, /Delete/, /Cancel/]);
});

test('keyboard focus stays out of the screen beneath a sheet', async ({ page }) => {
  await openApp(page, SAMPLE);
  await getButton(page, 'More actions').first().tap();
  await getButton(page, 'Share').focus();

  for (let pressCount = 0; pressCount < 10; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0, { timeout: 100 });
  }
});
