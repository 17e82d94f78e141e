import { chooseBackupFile, getButton, getText, openApp, SAMPLE, tapButton } from '../support/app';

const TIMESTAMP = '2026-11-08T09:00:00.000Z';
const BACKUP = JSON.stringify({
  format: 'prompt-backup',
  version: 1,
  exportedAt: TIMESTAMP,
  piles: ['Travel', 'Study', 'Work'].map((name, sortOrder) => ({
    id: name,
    name,
    color: '#0E9AA7',
    sortOrder,
    createdAt: TIMESTAMP,
  })),
  prompts: Array.from({ length: 156 }, (_, index) => ({
    id: `prompt-${index % 132}`,
    text: `Prompt ${index}`,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    copyCount: 0,
  })),
});

async function openSettings(page, query = SAMPLE) {
  await openApp(page, query);
  await tapButton(page, 'Settings');
}

async function exportWith(page, configure) {
  await openSettings(page);
  await page.evaluate(configure);
  await tapButton(page, /^Export backup/);
}

async function previewFile(page, contents = BACKUP) {
  await openSettings(page);
  await chooseBackupFile(page, contents);
}

export const SETTINGS_STATES = {
  list: page => openSettings(page),
  async language(page) {
    await openSettings(page);
    await tapButton(page, /^Transcription language/);
  },
  async about(page) {
    await openSettings(page);
    await tapButton(page, 'About');
  },
  exporting: page =>
    exportWith(page, () => {
      window.preview.services.backupFiles.save = () => new Promise(() => {});
    }),
  async exported(page) {
    await openSettings(page);
    await tapButton(page, /^Export backup/);
    await getText(page, 'Backup saved').waitFor();
  },
  async 'nothing-to-export'(page) {
    await openSettings(page, '');
    await tapButton(page, /^Export backup/);
  },
  'export-failed': page =>
    exportWith(page, () => {
      window.preview.services.backupFiles.save = () => Promise.reject(new Error('ENOSPC'));
    }),
};

export const IMPORT_STATES = {
  async reading(page) {
    await openSettings(page);
    await page.evaluate(() => {
      const file = { readText: () => new Promise(() => {}) };
      window.preview.services.backupFiles.pick = async () => file;
    });
    await tapButton(page, /^Import backup/);
  },
  async preview(page) {
    await previewFile(page);
    await getButton(page, 'Import').waitFor();
  },
  async importing(page) {
    await IMPORT_STATES.preview(page);
    await page.evaluate(() => {
      window.preview.fakes.database.onCommit = () => new Promise(() => {});
    });
    await tapButton(page, 'Import');
  },
  async imported(page) {
    await previewFile(page);
    await tapButton(page, 'Import');
    await getText(page, 'Backup imported').waitFor();
  },
  async 'all-duplicates'(page) {
    await IMPORT_STATES.imported(page);
    await tapButton(page, 'Back');
    await chooseBackupFile(page, BACKUP);
    await getButton(page, 'Done').waitFor();
  },
  async invalid(page) {
    await previewFile(page, BACKUP.slice(0, 200));
    await getText(page, "isn't a valid backup").waitFor();
  },
};
