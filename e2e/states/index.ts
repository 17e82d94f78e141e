import type { Page } from '@playwright/test';

import { EDIT_STATES } from './edit';
import { LAUNCH_STATES, LIBRARY_STATES } from './library';
import { PILES_STATES } from './piles';
import { RECORD_STATES } from './record';
import { IMPORT_STATES, SETTINGS_STATES } from './settings';

/** Longer than the slowest transition. */
const ANIMATION_MS = 450;

const STATES_BY_SCREEN = {
  launch: LAUNCH_STATES,
  library: LIBRARY_STATES,
  record: RECORD_STATES,
  edit: EDIT_STATES,
  piles: PILES_STATES,
  settings: SETTINGS_STATES,
  import: IMPORT_STATES,
};

/** Every state of every screen, with the steps that reach it from a blank page. */
export const SCREEN_STATES = Object.entries(STATES_BY_SCREEN).flatMap(([screenName, states]) =>
  Object.entries(states).map(([stateName, enterState]) => ({
    name: `${screenName}-${stateName}`,
    async enter(page: Page) {
      await enterState(page);
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_MS);
    },
  }))
);
