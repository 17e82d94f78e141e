import fc from 'fast-check';

import {
  buildBackup,
  buildBackupPrompt,
  buildPiles,
  buildPrompt,
  NOW,
} from '../../test/support/builders';
import {
  createServices,
  launchStore,
  readStoredPrompts,
  runWithTimers,
} from '../../test/support/services';
import { readPiles } from '../database/pilesTable';
import { PILE_COLORS } from '../piles/colors';
import { getPileNameKey, validatePileName } from '../piles/pile';
import { isBlank } from '../prompts/text';

const timestamp = fc
  .date({ min: new Date(0), max: new Date(NOW), noInvalidDate: true })
  .map(date => date.toISOString());
const text = fc
  .oneof(fc.string({ unit: 'binary' }), fc.constantFrom(" '; DROP TABLE prompts;\r\n", '\uFEFFa'))
  .filter(value => !isBlank(value) && !value.includes('\0'));
const pileName = text.map(name => name.trim()).filter(name => validatePileName(name, []) === null);

const library = fc
  .record({
    pileRows: fc.uniqueArray(
      fc.record({ name: pileName, color: fc.constantFrom(...PILE_COLORS), createdAt: timestamp }),
      { selector: row => getPileNameKey(row.name), maxLength: 4 }
    ),
    promptRows: fc.array(
      fc.record({
        text,
        pileIndex: fc.nat(5),
        createdAt: timestamp,
        updatedAt: timestamp,
        lastCopiedAt: fc.option(timestamp),
        copyCount: fc.nat(),
      }),
      { minLength: 1 }
    ),
  })
  .map(({ pileRows, promptRows }) => {
    const piles = buildPiles(...pileRows).map((pile, index) => ({ ...pile, ...pileRows[index] }));
    const prompts = promptRows.map(({ pileIndex, ...row }) =>
      buildPrompt({ ...row, pileId: piles[pileIndex]?.id ?? null })
    );
    return { piles, prompts };
  });

async function exportLibrary(contents) {
  const services = await createServices(contents);
  const store = await launchStore(services);
  await runWithTimers(store.getState().exportBackup());
  return { services, fileText: services.backupFiles.savedFiles[0].text };
}

async function importText(services, fileText) {
  const store = await launchStore(services);
  services.backupFiles.selectText(fileText);
  await runWithTimers(store.getState().chooseBackup());
  await runWithTimers(store.getState().confirmImport());
  return store.getState();
}

async function readLibrary(services) {
  const prompts = (await readStoredPrompts(services)).sort((a, b) => a.id.localeCompare(b.id));
  return { prompts, piles: await readPiles(services.database) };
}

test('export then import restores the texts, dates, piles and counts of any library', () =>
  fc.assert(
    fc.asyncProperty(library, async contents => {
      const { services: source, fileText } = await exportLibrary(contents);
      const target = await createServices();

      await importText(target, fileText);

      expect(await readLibrary(target)).toEqual(await readLibrary(source));
    }),
    { seed: 11, numRuns: 50 }
  ));

test('a second import of any backup adds nothing', () =>
  fc.assert(
    fc.asyncProperty(library, async contents => {
      const { fileText } = await exportLibrary(contents);
      const target = await createServices();
      await importText(target, fileText);

      const { importStatus } = await importText(target, fileText);

      expect(importStatus).toMatchObject({
        phase: 'nothingNew',
        plan: { duplicateCount: contents.prompts.length },
      });
    }),
    { seed: 12, numRuns: 30 }
  ));

test('a disk that fills up in mid-import leaves the library unchanged', async () => {
  const services = await createServices({ prompts: [buildPrompt()] });
  const libraryBefore = await readLibrary(services);
  await services.database.query('PRAGMA max_page_count = 40');
  const prompts = Array.from({ length: 50 }, () => buildBackupPrompt({ text: 'a'.repeat(9000) }));
  const fileText = JSON.stringify(buildBackup({ prompts, piles: buildPiles('New') }));

  const state = await importText(services, fileText);

  expect(state.importStatus.writeError).toContain('out of storage');
  expect(await readLibrary(services)).toEqual(libraryBefore);
  expect({ prompts: state.prompts, piles: state.piles }).toEqual(libraryBefore);
});
