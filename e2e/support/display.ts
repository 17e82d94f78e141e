import type { Page } from '@playwright/test';

export const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

export async function emulatePhone(page: Page, { width, height, insets }: typeof LARGE_PHONE) {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Doubles every text style, as a 200% font size does. */
export async function emulateDoubleFontSize(page: Page) {
  await page.addInitScript(() => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(
        /(font-size|line-height):(\d+)px/g,
        (_, property, size) => `${property}:${size * 2}px`
      );
      return insertRule.call(this, scaledRule, index);
    };
  });
}
