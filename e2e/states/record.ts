import {
  getText,
  openApp,
  SAMPLE,
  startRecording,
  tapButton,
  waitForRecorderPosition,
} from '../support/app';

async function openWithRecognizer(page, behavior) {
  await openApp(page, SAMPLE);
  await page.evaluate(value => (window.preview.fakes.recognizer.behavior = value), behavior);
}

export async function recordWords(page, behavior = 'manual') {
  await openWithRecognizer(page, behavior);
  await startRecording(page);
  await page.evaluate(() => {
    const { recognizer, recorder } = window.preview.fakes;
    recorder.positionMs = 12_000;
    recognizer.emitFinal('Plan a three-day trip to Jaipur for two people.');
    recognizer.emitPartial('Keep the mornings free and put the forts on the second day');
  });
  await waitForRecorderPosition(page, 12_100);
}

export const RECORD_STATES = {
  async starting(page) {
    await openApp(page, SAMPLE);
    await page.evaluate(() => {
      window.preview.fakes.permissions.showDialog = () => new Promise(() => {});
    });
    await tapButton(page, 'Say something');
  },
  async 'no-words'(page) {
    await openWithRecognizer(page, 'manual');
    await startRecording(page);
  },
  async 'with-words'(page) {
    await recordWords(page);
    await waitForRecorderPosition(page, 16_000);
  },
  async 'long-transcript'(page) {
    await recordWords(page);
    await page.evaluate(() => {
      const { recognizer } = window.preview.fakes;
      recognizer.emitFinal('Keep the mornings free and put the forts on the second day.');
      recognizer.emitFinal('Give me a table with travel times, and mark what needs booking.');
      recognizer.emitFinal('We are vegetarian, so suggest one good place for each dinner.');
      recognizer.emitPartial('Finish with a packing list');
    });
  },
  async 'last-30-seconds'(page) {
    await recordWords(page);
    await page.evaluate(() => (window.preview.fakes.recorder.positionMs = 275_000));
    await getText(page, /s left/).waitFor();
  },
  async finishing(page) {
    await recordWords(page, 'hangOnStop');
    await page.evaluate(() => (window.preview.fakes.recorder.stop = () => new Promise(() => {})));
    await tapButton(page, 'Stop');
  },
  async unavailable(page) {
    await openWithRecognizer(page, 'unavailable');
    await startRecording(page);
  },
  async failed(page) {
    await recordWords(page);
    await page.evaluate(() => window.preview.fakes.recognizer.emitError('failed'));
  },
  async 'speech-denied'(page) {
    await openApp(page, SAMPLE);
    await page.evaluate(() => (window.preview.fakes.permissions.isSpeechGranted = false));
    await startRecording(page);
  },
  async 'microphone-denied'(page) {
    await openApp(page, `${SAMPLE}&microphone=denied`);
    await tapButton(page, 'Say something');
  },
  async 'microphone-busy'(page) {
    await openApp(page, SAMPLE);
    await page.evaluate(() => (window.preview.fakes.recorder.behavior = 'failToStart'));
    await tapButton(page, 'Say something');
  },
};
