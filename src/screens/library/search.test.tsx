import { screen } from '@testing-library/react-native';

import {
  chooseFromCardMenu,
  chooseOption,
  enterText,
  getCardTexts,
  pressButton,
  renderApp,
  searchFor,
} from '../../../test/support/app';
import { buildPiles, buildPrompts } from '../../../test/support/builders';

test('a match in another Hindi spelling is found and highlighted', async () => {
  await renderApp({ prompts: buildPrompts('सरल हिन्दी में लिखो', 'Other') });

  await searchFor('हिंदी');

  expect(getCardTexts()).toEqual(['सरल हिन्दी में लिखो']);
  expect(screen.getByTestId('search-match')).toHaveTextContent('हिन्दी');
});

test('the counts on the chips ignore the search', async () => {
  await renderApp({ prompts: buildPrompts('One', 'Two') });

  await searchFor('one');

  expect(screen.getByRole('radio', { name: 'All 2' })).toBeVisible();
});

test('a search with no match names the query', async () => {
  await renderApp({ prompts: buildPrompts('One') });

  await searchFor('<b>zebra ');

  expect(screen.getByText("No prompts contain '<b>zebra'")).toBeVisible();
});

test('a search with no match in a pile can be widened to all prompts', async () => {
  await renderApp({ prompts: buildPrompts('One'), piles: buildPiles('Writing') });
  await chooseOption('Writing 0');
  await searchFor('one');

  await pressButton('Search all prompts');

  expect(getCardTexts()).toEqual(['One']);
});

test('an empty pile says so', async () => {
  await renderApp({ prompts: buildPrompts('One'), piles: buildPiles('Writing') });

  await chooseOption('Writing 0');

  expect(screen.getByText('Nothing in this pile')).toBeVisible();
});

test('clearing the search shows every prompt', async () => {
  await renderApp({ prompts: buildPrompts('One', 'Two') });
  await searchFor('two');

  await pressButton('Clear search');

  expect(getCardTexts()).toEqual(['One', 'Two']);
});

test('an edited prompt is found by its new words', async () => {
  await renderApp({ prompts: buildPrompts('One', 'Two') });
  await chooseFromCardMenu('One', 'Edit');
  await enterText('Prompt text', 'Résumé');
  await pressButton('Save');

  await searchFor('resume');

  expect(getCardTexts()).toEqual(['Résumé']);
});
