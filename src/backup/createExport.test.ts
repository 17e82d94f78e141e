import { buildPiles, buildPrompts, NOW } from '../../test/support/builders';
import { createExport } from './createExport';
import { parseBackup } from './parseBackup';

const MAX_SIZE_BYTES = 8000;
const piles = buildPiles('Writing');

function exportPrompts(character, promptCount) {
  const prompts = buildPrompts(...Array(promptCount).fill(character.repeat(1000)));
  return { prompts, files: createExport(prompts, piles, NOW, MAX_SIZE_BYTES).files };
}

test('a library that fits the size limit is one file', () => {
  expect(exportPrompts('a', 5).files).toHaveLength(1);
});

test.each(['a', 'क', '😀'])('no file of a larger library of %s exceeds the limit', character => {
  const sizes = exportPrompts(character, 11).files.map(file => Buffer.byteLength(file.text));

  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_SIZE_BYTES);
});

test('the parts hold every prompt once, and each has the piles', () => {
  const { prompts, files } = exportPrompts('क', 11);

  const backups = files.map(file => parseBackup(file.text).backup);

  expect(backups.flatMap(backup => backup.prompts.map(({ id }) => id))).toEqual(
    prompts.map(({ id }) => id)
  );
  expect(backups.map(backup => backup.piles)).toEqual(files.map(() => piles));
});

test('the names of the parts are numbered', () => {
  expect(exportPrompts('a', 8).files.map(file => file.name)).toEqual([
    expect.stringMatching(/-part-1-of-2\.json$/),
    expect.stringMatching(/-part-2-of-2\.json$/),
  ]);
});
