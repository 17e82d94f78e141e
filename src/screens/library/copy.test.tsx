import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  chooseFromCardMenu,
  getCard,
  getCardTexts,
  getEditor,
  openCardMenu,
  press,
  renderApp,
  swipeCard,
} from '../../../test/support/app';
import { buildPrompt, buildPrompts, buildSpokenPrompt, NOW } from '../../../test/support/builders';
import { DISK_FULL, readStoredPrompts } from '../../../test/support/services';
import { readAppState } from '../../database/appStateTable';

test('a tap copies the whole text verbatim, not its preview', async () => {
  const text = `  --ar 16:9 <b>'; DROP TABLE prompts;\r\n\n${'long '.repeat(900)}\n`;
  const { clipboard } = await renderApp({ prompts: [buildPrompt({ text })] });

  await press(screen.getByTestId('prompt-card'));

  expect(clipboard.text).toBe(text);
});

test('the clipboard is written during the tap, even while the database is blocked', async () => {
  const { clipboard, database } = await renderApp({ prompts: buildPrompts('One', 'Two') });
  database.onCommit = () => new Promise(() => {});
  await press(getCard('One'));

  fireEvent.press(getCard('Two'));

  expect(clipboard.text).toBe('Two');
});

test('a copy is counted on the prompt and in the total', async () => {
  const services = await renderApp({ prompts: buildPrompts('One') });

  await press(getCard('One'));

  const [prompt] = await readStoredPrompts(services);
  expect(prompt.copyCount).toBe(1);
  expect(prompt.lastCopiedAt > NOW).toBe(true);
  expect(await readAppState(services.database)).toMatchObject({ totalCopies: 1 });
});

test('a copy is confirmed by touch and by the screen reader', async () => {
  const { haptics, screenReader } = await renderApp({ prompts: buildPrompts('One') });

  await press(getCard('One'));

  expect(haptics.playedEffects).toEqual(['success']);
  expect(screenReader.announcements).toContain('Copied');
});

test('only the copied card is marked, and only briefly', async () => {
  await renderApp({ prompts: buildPrompts('One', 'Two') });

  await press(getCard('Two'));
  expect(within(getCard('Two')).getByTestId('copied-mark')).toBeOnTheScreen();
  expect(screen.getAllByTestId('copied-mark')).toHaveLength(1);

  await advanceTime(1500);
  expect(screen.queryByTestId('copied-mark')).toBeNull();
});

test('a copy still reaches the clipboard when its count cannot be stored', async () => {
  const { clipboard, database } = await renderApp({ prompts: buildPrompts('One') });
  database.writeError = DISK_FULL;

  await press(getCard('One'));

  expect(clipboard.text).toBe('One');
  expect(screen.getByText(/^Copied, but this use wasn't counted/)).toBeOnTheScreen();
});

test('a clipboard failure is not reported as a copy', async () => {
  const { clipboard } = await renderApp({ prompts: buildPrompts('One') });
  clipboard.setText = () => {
    throw new Error('The clipboard is unavailable');
  };

  await press(getCard('One'));

  expect(screen.getByText(/^The prompt wasn't copied/)).toBeOnTheScreen();
});

test('a long press does not copy', async () => {
  const { clipboard } = await renderApp({ prompts: buildPrompts('One') });

  await openCardMenu('One');

  expect(clipboard.text).toBeNull();
});

test('a short swipe leaves the card, which can then be copied', async () => {
  const prompts = buildPrompts('One');
  const { clipboard } = await renderApp({ prompts });

  await swipeCard(prompts[0], -60);
  await press(getCard('One'));

  expect(getCardTexts()).toEqual(['One']);
  expect(clipboard.text).toBe('One');
});

test('a tap on a recording-only card opens the editor instead of copying', async () => {
  const { clipboard } = await renderApp({ prompts: [buildSpokenPrompt({ text: '' })] });

  await press(getCard('Recording — no text yet'));

  expect(getEditor()).toBeVisible();
  expect(clipboard.text).toBeNull();
});

test('Share passes the text to the system only after the menu has closed', async () => {
  const { sharing } = await renderApp({ prompts: buildPrompts('One') });

  await chooseFromCardMenu('One', 'Share');
  expect(screen.queryByText('Share')).toBeNull();
  expect(sharing.sharedTexts).toEqual([]);

  await advanceTime(200);
  expect(sharing.sharedTexts).toEqual(['One']);
});
