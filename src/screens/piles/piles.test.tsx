import { screen } from '@testing-library/react-native';

import {
  chooseFromCardMenu,
  chooseOption,
  enterText,
  getButton,
  getCardTexts,
  openPiles,
  performAccessibilityAction,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import { buildPiles, buildPrompts } from '../../../test/support/builders';
import { DISK_FULL } from '../../../test/support/services';
import { readPiles } from '../../database/pilesTable';

async function renderPiles(...names) {
  const services = await renderApp({ piles: buildPiles(...names) });
  await openPiles();
  return services;
}

async function submitName(name) {
  await enterText('Pile name', name);
  await pressButton('Save');
}

async function readPileNames(database) {
  return (await readPiles(database)).map(pile => pile.name);
}

test('a new pile is stored last, with its name trimmed and its color', async () => {
  const { database } = await renderPiles('Writing');

  await pressButton('Add pile');
  await chooseOption('Teal');
  await submitName('  यात्रा ');

  expect((await readPiles(database))[1]).toMatchObject({ name: 'यात्रा', color: '#0E9AA7' });
  expect(getButton('यात्रा, 0 prompts')).toBeOnTheScreen();
});

test('a pile can be renamed to another case of its own name, and recolored', async () => {
  const { database } = await renderPiles('writing');

  await pressButton(/^writing/);
  await chooseOption('Blue');
  await submitName('Writing');

  expect(await readPiles(database)).toMatchObject([{ name: 'Writing', color: '#3B8BEB' }]);
});

test.each([
  [' ', 'Give the pile a name.'],
  ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ['ÉTÉ', 'You already have a pile with this name.'],
])('the name "%s" gets an inline message and is not saved', async (name, message) => {
  const { database } = await renderPiles('été');

  await pressButton('Add pile');
  await submitName(name);

  expect(screen.getByText(message)).toBeVisible();
  expect(await readPileNames(database)).toEqual(['été']);
});

test('a failed write keeps the form open with the name', async () => {
  const { database } = await renderPiles();
  await pressButton('Add pile');
  database.writeError = DISK_FULL;

  await submitName('Travel');

  expect(screen.getByText(/^The pile wasn't saved/)).toBeVisible();
  expect(screen.getByLabelText('Pile name')).toHaveDisplayValue('Travel');
});

test('a screen reader can reorder without dragging', async () => {
  const { database } = await renderPiles('A', 'B', 'C');

  await performAccessibilityAction(getButton(/^A,/), 'moveDown');

  expect(await readPileNames(database)).toEqual(['B', 'A', 'C']);
});

test('the form can reorder without dragging', async () => {
  const { database } = await renderPiles('A', 'B', 'C');
  await pressButton(/^C,/);

  await pressButton('Move up');
  await pressButton('Move up');

  expect(await readPileNames(database)).toEqual(['C', 'A', 'B']);
  expect(getButton('Move up')).toBeDisabled();
});

test('cancelling the confirmation keeps the pile', async () => {
  const { database } = await renderPiles('Writing');
  await pressButton(/^Writing/);

  await pressButton('Delete pile');
  await pressButton('Cancel');

  expect(await readPileNames(database)).toEqual(['Writing']);
});

test('deleting the selected pile returns the filter to All', async () => {
  await renderApp({ piles: buildPiles('Writing') });
  await chooseOption('Writing 0');
  await openPiles();

  for (const name of [/^Writing/, 'Delete pile', 'Delete pile', 'Back', 'Back']) {
    await pressButton(name);
  }

  expect(screen.getByRole('radio', { name: 'All 0' })).toBeChecked();
});

test('Move to pile updates the counts and the filtered list', async () => {
  await renderApp({ prompts: buildPrompts('One', 'Two'), piles: buildPiles('Writing') });
  await chooseOption('Unfiled 2');

  await chooseFromCardMenu('One', 'Move to pile');
  await chooseOption('Writing');

  expect(screen.getByRole('radio', { name: 'Writing 1' })).toBeVisible();
  expect(getCardTexts()).toEqual(['Two']);
});

test('a pile created from Move to pile receives the prompt', async () => {
  await renderApp({ prompts: buildPrompts('One') });
  await chooseFromCardMenu('One', 'Move to pile');

  await pressButton('New pile');
  await submitName('Travel');

  expect(screen.getByRole('radio', { name: 'Travel 1' })).toBeVisible();
});
