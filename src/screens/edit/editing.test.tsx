import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseFromCardMenu,
  chooseOption,
  emitEvent,
  enterText,
  getButton,
  getCardTexts,
  getEditor,
  pressButton,
  queryEditor,
  recordPrompt,
  renderApp,
  typePrompt,
} from '../../../test/support/app';
import { buildPiles, buildPrompt, NOW } from '../../../test/support/builders';
import { DISK_FULL, readStoredPrompts } from '../../../test/support/services';
import { readAppState } from '../../database/appStateTable';

async function renderEditor(text, library?) {
  const services = await renderApp(library);
  await pressButton('Type');
  await enterText('Prompt text', text);
  return services;
}

test('text is stored verbatim, except for U+0000', async () => {
  const services = await renderApp();

  await typePrompt(" e\u0301\0 '); --\r\n\n");

  expect(await readStoredPrompts(services)).toMatchObject([{ text: " e\u0301 '); --\r\n\n" }]);
});

test('Save is disabled for a blank text without audio', async () => {
  await renderEditor(' \n');

  expect(getButton('Save')).toBeDisabled();
});

test('a recording can be saved without text', async () => {
  await recordPrompt(await renderApp(), '');

  await pressButton('Save');

  expect(getCardTexts()).toEqual(['Recording — no text yet']);
});

test('a double tap on Save stores one prompt and counts it once', async () => {
  const services = await renderEditor('Once');
  const saveButton = getButton('Save');

  await emitEvent(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await readStoredPrompts(services)).toHaveLength(1);
  expect(await readAppState(services.database)).toMatchObject({ newPromptsSaved: 1 });
});

test('an edit changes only the text, the pile and the edit date', async () => {
  const prompt = buildPrompt({ text: 'Before', copyCount: 3 });
  const piles = buildPiles('Writing');
  const services = await renderApp({ prompts: [prompt], piles });

  await chooseFromCardMenu('Before', 'Edit');
  await enterText('Prompt text', 'After');
  await chooseOption('Writing');
  await pressButton('Save');

  const [stored] = await readStoredPrompts(services);
  const { updatedAt } = stored;
  expect(stored).toEqual({
    ...prompt,
    text: 'After',
    searchText: 'after',
    pileId: piles[0].id,
    updatedAt,
  });
  expect(updatedAt > NOW).toBe(true);
});

test('the counter appears from 18,000 characters', async () => {
  await renderEditor('a'.repeat(17_999));
  expect(screen.queryByText(/20,000$/)).toBeNull();

  await enterText('Prompt text', 'a'.repeat(18_000));

  expect(screen.getByText('18,000 / 20,000')).toBeVisible();
});

test('a paste over the limit is kept whole and cannot be saved', async () => {
  await renderEditor('a'.repeat(21_200));

  expect(getEditor().props.value).toHaveLength(21_200);
  expect(getEditor().props.maxLength).toBeUndefined();
  expect(screen.getByText(/Remove 1,200 characters/)).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
});

test('exactly 20,000 characters can be saved', async () => {
  const services = await renderApp();

  await typePrompt('😀'.repeat(20_000));

  expect(await readStoredPrompts(services)).toMatchObject([{ text: '😀'.repeat(20_000) }]);
});

test('Back without changes leaves at once', async () => {
  await renderEditor('');

  await pressButton('Back');

  expect(getButton('Type')).toBeVisible();
});

test('Back with changes asks first, and "Keep editing" keeps the text', async () => {
  await renderEditor('Unsaved');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getEditor()).toHaveDisplayValue('Unsaved');
});

test('Discard leaves the saved prompt as it was', async () => {
  await renderApp({ prompts: [buildPrompt({ text: 'Before' })] });
  await chooseFromCardMenu('Before', 'Edit');
  await enterText('Prompt text', 'After');

  await pressButton('Back');
  await pressButton('Discard');

  expect(queryEditor()).toBeNull();
  expect(getCardTexts()).toEqual(['Before']);
});

test('discarding a new recording deletes its file', async () => {
  const services = await renderApp();
  await recordPrompt(services, 'Spoken');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await services.recordingFiles.list()).toEqual([]);
});

test('a failed save keeps the text, says so, and can be tried again', async () => {
  const { database } = await renderEditor('Important');
  database.writeError = DISK_FULL;
  await pressButton('Save');
  expect(screen.getByText(/^Your prompt wasn't saved. Your phone is out of storage/)).toBeVisible();

  database.writeError = null;
  await pressButton('Save');

  expect(getCardTexts()).toEqual(['Important']);
});

test('a pile created in the editor is selected', async () => {
  await renderEditor('Text');

  await pressButton('New pile');
  await enterText('Pile name', 'Travel');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'Travel' })).toBeChecked();
});
