import {
  failWrites,
  getButton,
  getEditor,
  getText,
  openApp,
  openCardMenu,
  SAMPLE,
  stopRecording,
  tapButton,
  waitForSheetToClose,
} from '../support/app';
import { RECORD_STATES, recordWords } from './record';

async function typeDraft(page, text = 'Explain this contract clause in plain words.') {
  await openApp(page, SAMPLE);
  await tapButton(page, 'Type');
  await getEditor(page).fill(text);
}

async function editRecording(page) {
  await recordWords(page);
  await stopRecording(page);
}

async function openLanguageChoice(page) {
  await EDIT_STATES.failed(page);
  await tapButton(page, 'Transcribe again');
}

export const EDIT_STATES = {
  new: page => typeDraft(page, ''),
  async existing(page) {
    await openApp(page, SAMPLE);
    await page.getByRole('radio', { name: 'Code 6' }).tap();
    await openCardMenu(page, 'Review this pull request');
    await tapButton(page, 'Edit');
    await getEditor(page).waitFor();
  },
  'recording-paused': editRecording,
  async 'recording-playing'(page) {
    await editRecording(page);
    await tapButton(page, 'Hear it back');
    await page.evaluate(() => (window.preview.fakes.player.positionMs = 5000));
  },
  async 'recording-deleted'(page) {
    await editRecording(page);
    await tapButton(page, 'Delete recording');
  },
  async unavailable(page) {
    await RECORD_STATES.unavailable(page);
    await stopRecording(page);
  },
  async failed(page) {
    await RECORD_STATES.failed(page);
    await stopRecording(page);
  },
  'transcribe-again': openLanguageChoice,
  async transcribing(page) {
    await openLanguageChoice(page);
    await page.evaluate(() => (window.preview.fakes.recognizer.behavior = 'hangOnStart'));
    await tapButton(page, 'Transcribe');
    await waitForSheetToClose(page);
  },
  async 'replace-text'(page) {
    await openLanguageChoice(page);
    await tapButton(page, 'Transcribe');
    await getButton(page, 'Replace').waitFor();
  },
  async interrupted(page) {
    await recordWords(page);
    await page.evaluate(() => window.preview.fakes.recorder.interrupt('interrupted'));
    await getEditor(page).waitFor();
  },
  async 'restored-draft'(page) {
    await editRecording(page);
    await page.reload();
    await getEditor(page).waitFor();
  },
  'over-limit': page => typeDraft(page, 'Summarize the following report. '.repeat(630)),
  async unplayable(page) {
    await editRecording(page);
    await page.evaluate(() => window.preview.fakes.recordingFiles.filesByPath.clear());
    await tapButton(page, 'Hear it back');
  },
  async 'save-failed'(page) {
    await typeDraft(page);
    await failWrites(page);
    await tapButton(page, 'Save');
    await getText(page, "wasn't saved").waitFor();
  },
  async discard(page) {
    await typeDraft(page);
    await tapButton(page, 'Back');
  },
};
