import {
  buildBackup,
  buildBackupPrompt,
  buildPiles,
  buildPrompt,
  NOW,
  subtractDays,
} from '../../test/support/builders';
import { PILE_COLORS } from '../piles/colors';
import { planImport } from './planImport';

function createPlan(backupFields, library = {}) {
  return planImport(buildBackup(backupFields), { prompts: [], piles: [], ...library }, NOW);
}

test('a prompt whose id is in the library is skipped', () => {
  const prompt = buildPrompt();
  const plan = createPlan(
    { prompts: [buildBackupPrompt({ id: prompt.id })] },
    { prompts: [prompt] }
  );

  expect(plan).toMatchObject({ newPrompts: [], duplicateCount: 1 });
});

test('of two rows with one id, the first wins', () => {
  const prompts = ['First', 'Second'].map(text => buildBackupPrompt({ id: 'same', text }));

  expect(createPlan({ prompts })).toMatchObject({
    newPrompts: [{ text: 'First' }],
    duplicateCount: 1,
  });
});

test('a blank prompt is left out and counted', () => {
  const plan = createPlan({ prompts: [buildBackupPrompt({ text: ' \n' })] });

  expect(plan).toMatchObject({ newPrompts: [], emptyCount: 1 });
});

test('a prompt of an unknown pile is unfiled', () => {
  const plan = createPlan({ prompts: [buildBackupPrompt({ pileId: 'unknown' })] });

  expect(plan.newPrompts[0].pileId).toBeNull();
});

test('a prompt keeps a pile that is only in the library', () => {
  const piles = buildPiles('Writing');
  const plan = createPlan({ prompts: [buildBackupPrompt({ pileId: piles[0].id })] }, { piles });

  expect(plan.newPrompts[0].pileId).toBe(piles[0].id);
});

test('a pile is matched by id before its name', () => {
  const piles = buildPiles('Renamed', 'Writing');
  const backupPile = { ...piles[0], name: 'Writing' };
  const prompts = [buildBackupPrompt({ pileId: backupPile.id })];

  expect(createPlan({ piles: [backupPile], prompts }, { piles })).toMatchObject({
    newPiles: [],
    newPrompts: [{ pileId: piles[0].id }],
  });
});

test('a pile with another id is matched by its name, ignoring case', () => {
  const piles = buildPiles('Résumé');
  const backupPiles = buildPiles('RÉSUMÉ');
  const prompts = [buildBackupPrompt({ pileId: backupPiles[0].id })];

  expect(createPlan({ piles: backupPiles, prompts }, { piles })).toMatchObject({
    newPiles: [],
    newPrompts: [{ pileId: piles[0].id }],
  });
});

test('two piles of the file with one name are merged', () => {
  const piles = buildPiles('Writing', 'WRITING');
  const prompts = piles.map(pile => buildBackupPrompt({ pileId: pile.id }));

  expect(createPlan({ piles, prompts })).toMatchObject({
    newPiles: [{ name: 'Writing' }],
    newPrompts: [{ pileId: piles[0].id }, { pileId: piles[0].id }],
  });
});

test('new piles follow the existing ones, in their own order', () => {
  const plan = createPlan({ piles: buildPiles('B', 'C').reverse() }, { piles: buildPiles('A') });

  expect(plan.newPiles).toMatchObject([
    { name: 'B', sortOrder: 1 },
    { name: 'C', sortOrder: 2 },
  ]);
});

test.each([
  ['#3b8beb', '#3B8BEB'],
  ['#ff9500', PILE_COLORS[0]],
  ['orange', PILE_COLORS[0]],
])('the color %s becomes the preset %s', (color, expected) => {
  const piles = [{ ...buildPiles('Writing')[0], color }];

  expect(createPlan({ piles }).newPiles[0].color).toBe(expected);
});

test.each([
  [subtractDays(-2), NOW],
  [subtractDays(-0.5), subtractDays(-0.5)],
])('the future date %s is imported as %s', (createdAt, expected) => {
  const plan = createPlan({ prompts: [buildBackupPrompt({ createdAt })] });

  expect(plan.newPrompts[0].createdAt).toBe(expected);
});
