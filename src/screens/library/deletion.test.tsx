import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  chooseFromCardMenu,
  getButton,
  getCard,
  getCardTexts,
  performAccessibilityAction,
  press,
  pressButton,
  renderApp,
  restartApp,
  searchFor,
  swipeCard,
} from '../../../test/support/app';
import { buildPrompts, buildSpokenPrompt } from '../../../test/support/builders';
import { DISK_FULL, readStoredPrompts } from '../../../test/support/services';

const AT_REST = { transform: [{ translateX: 0 }] };

test('Delete in the menu hides the card and offers Undo', async () => {
  await renderApp({ prompts: buildPrompts('One', 'Two') });

  await chooseFromCardMenu('One', 'Delete');

  expect(getCardTexts()).toEqual(['Two']);
  expect(screen.getByText('Prompt deleted ·')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All 1' })).toBeVisible();
});

test('a screen reader can delete without the swipe', async () => {
  await renderApp({ prompts: buildPrompts('One') });

  await performAccessibilityAction(getCard('One'), 'delete');

  expect(getCardTexts()).toEqual([]);
});

test('the row and its audio are removed after five seconds', async () => {
  const prompt = buildSpokenPrompt();
  const services = await renderApp({ prompts: [prompt] });

  await swipeCard(prompt);
  await advanceTime(5000);

  expect(screen.queryByText('Undo')).toBeNull();
  expect(await readStoredPrompts(services)).toEqual([]);
  expect(await services.recordingFiles.list()).toEqual([]);
});

test('a termination inside the undo window purges at the next launch', async () => {
  const prompt = buildSpokenPrompt();
  const services = await renderApp({ prompts: [prompt] });
  await swipeCard(prompt);

  const restarted = await restartApp(services);

  expect(await readStoredPrompts(restarted)).toEqual([]);
  expect(await restarted.recordingFiles.list()).toEqual([]);
});

test('a second delete joins the toast and restarts the window, and Undo restores both', async () => {
  const prompts = buildPrompts('One', 'Two', 'Three');
  await renderApp({ prompts });
  await swipeCard(prompts[0]);
  await advanceTime(4000);
  await swipeCard(prompts[2]);
  await advanceTime(4000);
  expect(screen.getByText('2 prompts deleted ·')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getCardTexts()).toEqual(['One', 'Two', 'Three']);
});

test('"Copied" does not hide a pending Undo', async () => {
  const prompts = buildPrompts('One', 'Two');
  await renderApp({ prompts });
  await swipeCard(prompts[0]);

  await press(getCard('Two'));

  expect(screen.getByText('Copied')).toBeOnTheScreen();
  expect(getButton('Undo')).toBeOnTheScreen();
});

test('with a screen reader on, the undo window is 20 seconds', async () => {
  const prompts = buildPrompts('One');
  const { screenReader } = await renderApp({ prompts });
  screenReader.isOn = true;
  await swipeCard(prompts[0]);

  await advanceTime(19_000);
  expect(getButton('Undo')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a failed delete brings the card back and says so', async () => {
  const prompts = buildPrompts('One');
  const { database } = await renderApp({ prompts });
  database.writeError = DISK_FULL;

  await swipeCard(prompts[0]);
  await advanceTime(300);

  expect(screen.getByTestId('swipe-row')).toHaveAnimatedStyle(AT_REST);
  expect(screen.getByText(/^The prompt wasn't deleted/)).toBeOnTheScreen();
});

test('a failed Undo can be tried again', async () => {
  const prompts = buildPrompts('One');
  const { database } = await renderApp({ prompts });
  await swipeCard(prompts[0]);
  database.writeError = DISK_FULL;
  await pressButton('Undo');

  database.writeError = null;
  await pressButton('Undo');

  expect(getCardTexts()).toEqual(['One']);
});

describe('a recycled row', () => {
  const texts = Array.from({ length: 60 }, (_, index) => `Prompt ${index}`);

  test("does not show the deleted card's swipe", async () => {
    const prompts = buildPrompts(...texts);
    await renderApp({ prompts });
    const swipedRow = screen.getAllByTestId('swipe-row')[0];

    await swipeCard(prompts[0]);
    await advanceTime(100);

    expect(within(swipedRow).getByText(/^Prompt [1-9]/)).toBeOnTheScreen();
    expect(swipedRow).toHaveAnimatedStyle(AT_REST);
  });

  test("does not show another card's copied mark", async () => {
    await renderApp({ prompts: buildPrompts(...texts) });
    await press(getCard('Prompt 0'));

    await searchFor('5');

    expect(screen.getByText('Copied')).toBeOnTheScreen();
    expect(screen.queryByTestId('copied-mark')).toBeNull();
  });
});
