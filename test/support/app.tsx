import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../src/App';
import { durations } from '../../src/theme';
import { createServices, restartServices } from './services';

export const user = userEvent.setup({ advanceTimers: ms => jest.advanceTimersByTime(ms) });

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending writes and a sheet's transition finish. */
export async function waitForTransition() {
  await advanceTime(0);
  await advanceTime(durations.slow);
}

/** Calls a fake, and lets the app react to it. */
export async function emitEvent(emit) {
  await act(async () => emit());
  await waitForTransition();
}

export async function launchApp(services) {
  render(<App services={services} />);
  await waitForTransition();
  return services;
}

export async function renderApp(library?) {
  return launchApp(await createServices(library));
}

/** Terminates the process without notice, and launches the app again. */
export async function restartApp(services) {
  const nextServices = restartServices(services);
  screen.unmount();
  jest.clearAllTimers();
  return launchApp(nextServices);
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function press(element) {
  await user.press(element);
  await waitForTransition();
}

export function pressButton(name) {
  return press(getButton(name));
}

export function chooseOption(name) {
  return press(screen.getByRole('radio', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export function getEditor() {
  return screen.getByLabelText('Prompt text');
}

export function queryEditor() {
  return screen.queryByLabelText('Prompt text');
}

export async function typePrompt(text) {
  await pressButton('Type');
  await enterText('Prompt text', text);
  await pressButton('Save');
}

export function searchFor(query) {
  return enterText('Search your prompts', query);
}

function getRowTop(card) {
  let element = card;
  while (element.props.style?.top === undefined) element = element.parent;
  return element.props.style.top;
}

/** The cards from top to bottom. Recycling puts them in another order in the tree. */
function getCards() {
  return screen.queryAllByTestId('prompt-card').sort((a, b) => getRowTop(a) - getRowTop(b));
}

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function getCardText(card) {
  return getTextContent(card.findAllByType('Text')[0]);
}

export function getCardTexts() {
  return getCards().map(getCardText);
}

export function getCard(text) {
  const card = getCards().find(candidate => getCardText(candidate) === text);
  if (!card) throw new Error(`No card has the text "${text}", only: ${getCardTexts()}`);
  return card;
}

export async function openCardMenu(text) {
  await user.longPress(getCard(text));
  await waitForTransition();
}

export async function chooseFromCardMenu(text, actionName) {
  await openCardMenu(text);
  await pressButton(actionName);
}

export function swipeCard(prompt, translationX = -200) {
  const events = [{ translationX: 0 }, { translationX }, { translationX }];
  return emitEvent(() => fireGestureHandler(getByGestureTestId(`swipe-${prompt.id}`), events));
}

export function performAccessibilityAction(element, actionName) {
  return emitEvent(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  );
}

export async function startRecording(durationMs = 2000) {
  await pressButton('Say something');
  await advanceTime(durationMs);
}

export async function recordPrompt({ recognizer }, text) {
  await startRecording();
  await emitEvent(() => recognizer.emitPartial(text));
  await pressButton('Stop');
}

export async function openPiles() {
  await pressButton('Settings');
  await pressButton(/^Piles/);
}

/** From Settings, up to the preview. */
export async function chooseBackup({ backupFiles }, backup) {
  backupFiles.selectText(typeof backup === 'string' ? backup : JSON.stringify(backup));
  await pressButton(/^Import backup/);
}

export function getImportCount(title) {
  return getTextContent(screen.getByTestId(`count-${title}`));
}

export async function returnFromBackground({ lifecycle }) {
  await emitEvent(() => lifecycle.setState('background'));
  await emitEvent(() => lifecycle.setState('active'));
}
