import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseFromCardMenu,
  emitEvent,
  getButton,
  getEditor,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import { buildSpokenPrompt } from '../../../test/support/builders';
import { readStoredPrompts } from '../../../test/support/services';

const prompt = buildSpokenPrompt({ text: 'Spoken', audioDurationMs: 9000 });

async function renderEditor() {
  const services = await renderApp({ prompts: [prompt] });
  await chooseFromCardMenu('Spoken', 'Edit');
  return services;
}

function fireSliderEvent(eventName, positionMs) {
  return emitEvent(() =>
    fireEvent(screen.getByLabelText('Playback position'), eventName, positionMs)
  );
}

test('pausing holds the position, and playing resumes from it', async () => {
  await renderEditor();
  await pressButton('Hear it back');
  await advanceTime(2000);

  await pressButton('Pause');
  await advanceTime(3000);
  expect(screen.getByText('0:02 / 0:09')).toBeVisible();

  await pressButton('Hear it back');
  await advanceTime(1000);
  expect(screen.getByText('0:03 / 0:09')).toBeVisible();
});

test('playback returns to the start at the end of the file', async () => {
  await renderEditor();
  await pressButton('Hear it back');

  await advanceTime(9000);

  expect(getButton('Hear it back')).toBeVisible();
  expect(screen.getByText('0:00 / 0:09')).toBeVisible();
});

test('a seek before playing sets where playback starts', async () => {
  await renderEditor();

  await fireSliderEvent('slidingComplete', 6000);
  await pressButton('Hear it back');

  expect(screen.getByText('0:06 / 0:09')).toBeVisible();
});

test('a screen reader can seek while playing, without a drag', async () => {
  const { player } = await renderEditor();
  await pressButton('Hear it back');

  await fireSliderEvent('valueChange', 7000);

  expect(player.positionMs).toBeGreaterThanOrEqual(7000);
});

test.each([
  ['leaving the editor', () => pressButton('Back')],
  ['backgrounding', ({ lifecycle }) => emitEvent(() => lifecycle.setState('background'))],
  ['deleting the recording', () => pressButton('Delete recording')],
])('%s silences playback', async (_, performAction) => {
  const services = await renderEditor();
  await pressButton('Hear it back');

  await performAction(services);

  expect(services.player.playingPath).toBeNull();
});

test('a missing file gets a message, and the text stays usable', async () => {
  const { recordingFiles } = await renderEditor();
  await recordingFiles.remove(prompt.audioPath);

  await pressButton('Hear it back');

  expect(screen.getByText(/^This recording can't be played/)).toBeVisible();
  expect(getEditor()).toHaveDisplayValue('Spoken');
});

test('"Delete recording" takes effect on Save', async () => {
  const services = await renderEditor();
  await pressButton('Delete recording');
  expect(await services.recordingFiles.list()).toEqual([prompt.audioPath]);

  await pressButton('Save');

  expect(await services.recordingFiles.list()).toEqual([]);
  expect(await readStoredPrompts(services)).toMatchObject([
    { text: 'Spoken', audioPath: null, audioDurationMs: null, transcriptionStatus: 'none' },
  ]);
});

test('discarding after "Delete recording" keeps the audio', async () => {
  const { recordingFiles } = await renderEditor();
  await pressButton('Delete recording');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await recordingFiles.list()).toEqual([prompt.audioPath]);
});

test('"Keep recording" reverses "Delete recording"', async () => {
  const services = await renderEditor();
  await pressButton('Delete recording');

  await pressButton('Keep recording');
  await pressButton('Save');

  expect(await readStoredPrompts(services)).toMatchObject([{ audioPath: prompt.audioPath }]);
  expect(await services.recordingFiles.list()).toEqual([prompt.audioPath]);
});
