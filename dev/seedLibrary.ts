import { migrateDatabase } from '../src/database/migrations';
import { upsertPile } from '../src/database/pilesTable';
import { insertPrompt } from '../src/database/promptsTable';
import type { Pile } from '../src/piles/pile';
import type { Prompt } from '../src/prompts/prompt';
import { chooseInitialLocale } from '../src/voice/locale';
import type { FakeServices } from './fakes/createFakeServices';

export interface Library {
  prompts: Prompt[];
  piles: Pile[];
}

/** Writes `library` to an empty database, with an audio file for each recording. */
export async function seedLibrary(services: FakeServices, library: Library): Promise<void> {
  const { database, recordingFiles, device } = services;
  await migrateDatabase(database, chooseInitialLocale(device.languageTag));
  await database.executeBatch([
    ...library.piles.map(upsertPile),
    ...library.prompts.map(insertPrompt),
  ]);
  for (const { audioPath, audioDurationMs } of library.prompts) {
    if (audioPath !== null) await recordingFiles.write(audioPath, audioDurationMs);
  }
}
