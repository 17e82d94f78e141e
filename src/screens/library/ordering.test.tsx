import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  emitEvent,
  enterText,
  getCard,
  getCardTexts,
  openCardMenu,
  press,
  pressButton,
  renderApp,
  returnFromBackground,
  searchFor,
  swipeCard,
  typePrompt,
} from '../../../test/support/app';
import { buildPiles, buildPrompt, buildPrompts } from '../../../test/support/builders';

/** After the copy, "Prompt B" outranks "Prompt A" but is still shown second. */
async function copySecondCard() {
  const prompts = buildPrompts('Prompt A', 'Prompt B');
  const services = await renderApp({ prompts });
  await press(getCard('Prompt B'));
  return { ...services, prompts };
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

test.each([
  ['a copy', async () => {}],
  ['closing a sheet', () => openCardMenu('Prompt A').then(() => pressButton('Cancel'))],
  ['cancelling a recording', () => pressButtons('Say something', 'Cancel')],
  ['an undo', ({ prompts }) => swipeCard(prompts[0]).then(() => pressButton('Undo'))],
  [
    'a system dialog',
    ({ lifecycle }) =>
      emitEvent(() => ['inactive', 'active'].map(state => lifecycle.setState(state))),
  ],
])('the list keeps its order after %s', async (_, performAction) => {
  await performAction(await copySecondCard());

  expect(getCardTexts()).toEqual(['Prompt A', 'Prompt B']);
});

test.each([
  ['a return to the foreground', returnFromBackground],
  ['a return from Settings', () => pressButtons('Settings', 'Back')],
  ['a return from the editor', () => pressButtons('Type', 'Back')],
  ['a filter change', () => chooseOption('Unfiled 2')],
  ['a query change', () => searchFor('prompt')],
])('the list is sorted again after %s', async (_, performAction) => {
  await performAction(await copySecondCard());

  expect(getCardTexts()).toEqual(['Prompt B', 'Prompt A']);
});

test('a just-saved prompt is shown first until the next sort', async () => {
  const services = await renderApp({ prompts: [buildPrompt({ text: 'Popular', copyCount: 9 })] });

  await typePrompt('New');
  expect(getCardTexts()).toEqual(['New', 'Popular']);

  await returnFromBackground(services);
  expect(getCardTexts()).toEqual(['Popular', 'New']);
});

test('saving a new prompt clears the query', async () => {
  await renderApp({ prompts: buildPrompts('Old') });
  await searchFor('old');

  await typePrompt('New');

  expect(screen.getByLabelText('Search your prompts')).toHaveDisplayValue('');
  expect(getCardTexts()).toEqual(['New', 'Old']);
});

test('a new prompt starts in the selected pile', async () => {
  await renderApp({ piles: buildPiles('Writing') });
  await chooseOption('Writing 0');

  await typePrompt('New');

  expect(screen.getByRole('radio', { name: 'Writing 1' })).toBeChecked();
});

test('saving a prompt that the filter would hide switches to All', async () => {
  await renderApp({ piles: buildPiles('Writing') });
  await chooseOption('Writing 0');
  await pressButton('Type');
  await chooseOption('None');

  await enterText('Prompt text', 'New');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'All 1' })).toBeChecked();
});
