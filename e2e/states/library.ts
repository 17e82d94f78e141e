import {
  configureBeforeLaunch,
  getButton,
  getCard,
  getText,
  openApp,
  openCardMenu,
  SAMPLE,
  tapButton,
  waitForSheetToClose,
} from '../support/app';
import { startTouch } from '../support/touch';

const FIRST_CARD = 'Rewrite this so';

async function searchSample(page, query) {
  await openApp(page, SAMPLE);
  await page.getByRole('searchbox').fill(query);
}

async function openMenu(page) {
  await openApp(page, SAMPLE);
  await openCardMenu(page, FIRST_CARD);
}

export const LAUNCH_STATES = {
  async splash(page) {
    await configureBeforeLaunch(page, ({ services }) => {
      services.openDatabase = () => new Promise(() => {});
    });
    await page.goto('/');
    await page.getByLabel('Saypile').waitFor();
  },
  async 'database-error'(page) {
    await configureBeforeLaunch(page, ({ services }) => {
      services.openDatabase = () => Promise.reject(new Error('file is not a database'));
    });
    await page.goto('/');
    await getButton(page, 'Try again').waitFor();
  },
};

export const LIBRARY_STATES = {
  'first-launch': page => openApp(page),
  populated: page => openApp(page, SAMPLE),
  async copied(page) {
    await openApp(page, SAMPLE);
    await getCard(page, FIRST_CARD).tap({ position: { x: 40, y: 24 } });
    await getText(page, 'Copied').waitFor();
  },
  'search-matches': page => searchSample(page, 'bullets'),
  'search-hindi': page => searchSample(page, 'हिन्दी'),
  'no-match': page => searchSample(page, 'sourdough'),
  async 'empty-pile'(page) {
    await openApp(page);
    await page.getByRole('radio', { name: 'Unfiled 0' }).tap();
  },
  async 'recording-only-card'(page) {
    await openApp(page, SAMPLE);
    await page.getByRole('radio', { name: 'Unfiled 5' }).tap();
  },
  async swipe(page) {
    await searchSample(page, '3 bullets');
    const touch = await startTouch(getCard(page, 'Summarize'));
    await touch.moveBy(-110, 0);
  },
  async undo(page) {
    await openMenu(page);
    await tapButton(page, 'Delete');
    await getButton(page, 'Undo').waitFor();
  },
  'card-menu': openMenu,
  async 'move-to-pile'(page) {
    await openMenu(page);
    await tapButton(page, 'Move to pile');
    await getButton(page, 'New pile').waitFor();
  },
  async 'long-pile-name'(page) {
    await LIBRARY_STATES['move-to-pile'](page);
    await tapButton(page, 'New pile');
    await page.getByRole('textbox').fill('Weekly Marketing Memos for WMW');
    await tapButton(page, 'Save');
    await waitForSheetToClose(page);
    await page.getByRole('radio', { name: /^Weekly/ }).tap();
  },
};
