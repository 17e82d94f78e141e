import { buildPiles } from '../../test/support/builders';
import { chooseLeastUsedColor, PILE_COLORS } from './colors';
import { movePileToIndex, validatePileName } from './pile';

const piles = buildPiles('Writing', 'Résumé', 'Идеи', '\u095Bरूरी');

test.each([
  ['only spaces', '  ', 'empty'],
  ['31 characters', 'a'.repeat(31), 'tooLong'],
  ['30 characters and outer spaces', ` ${'a'.repeat(30)} `, null],
  ['30 emoji', '😀'.repeat(30), null],
  ['another case', ' WRITING', 'duplicate'],
  ['another case of an accented letter', 'RÉSUMÉ', 'duplicate'],
  ['another case in Cyrillic', 'иДЕИ', 'duplicate'],
  ['another composition', 'ज\u093Cरूरी', 'duplicate'],
  ['other accents', 'Resume', null],
])('validating a name with %s', (_, name, expected) => {
  expect(validatePileName(name, piles)).toBe(expected);
});

test('moving a pile renumbers every pile', () => {
  const [first, ...others] = buildPiles('A', 'B', 'C');

  expect(movePileToIndex([first, ...others], first.id, 2)).toMatchObject([
    { name: 'B', sortOrder: 0 },
    { name: 'C', sortOrder: 1 },
    { name: 'A', sortOrder: 2 },
  ]);
});

test('a new pile gets a color that is not in use', () => {
  expect(chooseLeastUsedColor([{ color: PILE_COLORS[0] }])).toBe(PILE_COLORS[1]);
});
