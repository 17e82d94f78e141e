import { SCREEN_STATES } from './states';
import { emulateDoubleFontSize, emulatePhone, LARGE_PHONE, SMALL_PHONE } from './support/display';
import { test } from './support/fixtures';

const VARIANTS = [
  { directory: 'dark-390', colorScheme: 'dark', phone: LARGE_PHONE },
  { directory: 'light-390', colorScheme: 'light', phone: LARGE_PHONE },
  { directory: 'dark-320', colorScheme: 'dark', phone: SMALL_PHONE },
  { directory: 'light-320', colorScheme: 'light', phone: SMALL_PHONE },
  { directory: 'large-text', colorScheme: 'light', phone: LARGE_PHONE, hasLargeText: true },
] as const;

for (const { directory, colorScheme, phone, hasLargeText } of VARIANTS) {
  for (const state of SCREEN_STATES) {
    test(`${directory} ${state.name}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await emulatePhone(page, phone);
      if (hasLargeText) await emulateDoubleFontSize(page);
      await state.enter(page);
      await page.screenshot({ path: `screenshots/${directory}/${state.name}.png` });
    });
  }
}
