import { createPickedFile } from '../../dev/fakes/FakeBackupFiles';
import { buildBackup, buildBackupPrompt, buildPiles } from '../../test/support/builders';
import { MAX_BACKUP_BYTES } from './format';
import { parseBackup, readBackup } from './parseBackup';

const parseFields = fields => parseBackup(JSON.stringify(buildBackup(fields)));
const parsePrompt = fields =>
  parseFields({ prompts: [buildBackupPrompt(), buildBackupPrompt(fields)] });
const parsePile = fields => parseFields({ piles: [{ ...buildPiles('Writing')[0], ...fields }] });

test('a BOM and CRLF line endings change nothing', () => {
  const fileText = JSON.stringify(buildBackup(), null, 2);

  expect(parseBackup(`\uFEFF${fileText.replace(/\n/g, '\r\n')}`)).toEqual({
    backup: JSON.parse(fileText),
  });
});

test.each([
  '2026-12-01T08:00:00.000Z',
  '2026-12-01T08:00:00Z',
  '2026-12-01T08:00Z',
  '2026-12-01T13:30:00+05:30',
  '2026-12-01T03:00:00-0500',
  '2026-12-01T08:00:00.000000+00:00',
  '2026-12-01 08:00:00+00',
  '20261201T080000Z',
  '2026-W49-2T08:00:00Z',
  '2026-335T08:00:00Z',
])('the date %s is stored as UTC', createdAt => {
  expect(parsePrompt({ createdAt }).backup.prompts[1].createdAt).toBe('2026-12-01T08:00:00.000Z');
});

test("a date without an offset is in the phone's time zone", () => {
  const [, prompt] = parsePrompt({ createdAt: '2026-12-01T08:00:00' }).backup.prompts;

  expect(prompt.createdAt).toBe(new Date(2026, 11, 1, 8).toISOString());
});

test.each(['02/12/2026', '2026-02-30T00:00:00.000Z', '08:00', '', 1796112000000, null])(
  'the date %j is rejected',
  createdAt => {
    expect(parsePrompt({ createdAt })).toEqual({ cause: "The date of prompt 2 can't be read." });
  }
);

test('unknown keys are dropped', () => {
  expect(parsePrompt({ audioPath: '../secret' }).backup.prompts[1]).not.toHaveProperty('audioPath');
});

test('an omitted nullable key is null', () => {
  const [, prompt] = parsePrompt({ pileId: undefined, lastCopiedAt: undefined }).backup.prompts;

  expect(prompt).toMatchObject({ pileId: null, lastCopiedAt: null });
});

test('an uppercase UUID is the same id', () => {
  const { id } = buildBackupPrompt();

  expect(parsePrompt({ id: id.toUpperCase() }).backup.prompts[1].id).toBe(id);
});

test('a text of 20,000 emoji is within the limit', () => {
  expect(parsePrompt({ text: '😀'.repeat(20_000) })).toHaveProperty('backup');
});

test.each([
  ['It is empty.', () => parseBackup('\uFEFF \n')],
  ["It is incomplete, or it isn't a backup's text.", () => parseBackup('{"format":"prompt-')],
  ['an edit broke its JSON', () => parseBackup('{"format": "prompt-backup",}\n')],
  ["It wasn't exported from Saypile.", () => parseBackup('[1, 2]')],
  ["It wasn't exported from Saypile.", () => parseFields({ format: 'other', prompts: [1] })],
  ['It was made by a newer version', () => parseFields({ version: 2, prompts: 'changed' })],
  ["Its version number can't be read.", () => parseFields({ version: '1' })],
  ['It has no prompts list.', () => parseFields({ prompts: {} })],
  ['It has no piles list.', () => parseFields({ piles: undefined })],
  ["Its export date can't be read.", () => parseFields({ exportedAt: 'today' })],
  ["The entry of prompt 1 can't be read.", () => parseFields({ prompts: [null] })],
  ["The copy count of prompt 2 can't be read.", () => parsePrompt({ copyCount: -1 })],
  ["The id of prompt 2 can't be read.", () => parsePrompt({ id: '' })],
  ['The text of prompt 2 is longer than 20,000', () => parsePrompt({ text: 'a'.repeat(20_001) })],
  ['The name of pile 1 is longer than 30', () => parsePile({ name: 'a'.repeat(31) })],
  ["The name of pile 1 can't be read.", () => parsePile({ name: ' ' })],
])('a rejection names its cause: %s', (cause, parse) => {
  expect(parse().cause).toContain(cause);
});

test('a file over the size limit is refused', async () => {
  const file = createPickedFile(new Uint8Array(MAX_BACKUP_BYTES + 1));

  expect(await readBackup(file)).toEqual({ cause: 'It is larger than 50 MB.' });
});

test('a UTF-16 file is refused with its encoding as the cause', async () => {
  const file = createPickedFile(Buffer.from(`\uFEFF${JSON.stringify(buildBackup())}`, 'utf16le'));

  expect((await readBackup(file)).cause).toContain('UTF-8');
});

// The fixture is what release 1.0.0 exported. It must never be regenerated.
test('a backup of release 1.0.0 is read whole', () => {
  const fixture = require('../../test/fixtures/backup-1.0.0.json');

  expect(parseBackup(JSON.stringify(fixture))).toMatchObject({ backup: fixture });
});
