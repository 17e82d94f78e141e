// Every piece of text is an `AppText`, so its renders show which parts of a screen re-rendered.
import {
  advanceTime,
  chooseFromCardMenu,
  enterText,
  getCard,
  press,
  pressButton,
  renderApp,
  startRecording,
} from '../../test/support/app';
import { buildPrompts, buildSpokenPrompt } from '../../test/support/builders';
import * as textModule from '../components/AppText';

const renderText = jest.spyOn(textModule, 'AppText');

async function collectRenderedTexts(performAction) {
  renderText.mockClear();
  await performAction();
  return [...new Set(renderText.mock.calls.map(([{ children }]) => [children].flat().join('')))];
}

test('a copy re-renders only that card and the toast', async () => {
  await renderApp({ prompts: buildPrompts('One', 'Two', 'Three') });

  const texts = await collectRenderedTexts(() => press(getCard('Two')));

  expect(texts.sort()).toEqual(['Copied', 'Two']);
});

test('a keystroke in a long prompt re-renders only its counter', async () => {
  await renderApp({ prompts: buildPrompts('One') });
  await pressButton('Type');
  await enterText('Prompt text', 'a'.repeat(19_999));

  const texts = await collectRenderedTexts(() => enterText('Prompt text', 'a'.repeat(20_000)));

  expect(texts).toEqual(['20,000 / 20,000']);
});

test('level updates re-render only the timer', async () => {
  await renderApp({ prompts: buildPrompts('One') });
  await startRecording();

  const texts = await collectRenderedTexts(() => advanceTime(1000));

  expect(texts).toEqual(['0:03', '/ 5:00']);
});

test('position updates re-render only the timeline', async () => {
  await renderApp({ prompts: [buildSpokenPrompt({ text: 'Spoken' })] });
  await chooseFromCardMenu('Spoken', 'Edit');
  await pressButton('Hear it back');

  const texts = await collectRenderedTexts(() => advanceTime(100));

  expect(texts).toEqual(['Hear it back', '0:00 / 0:09']);
});
